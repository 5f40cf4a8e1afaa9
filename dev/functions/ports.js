import { configuredModel } from '@demilune/functions/src/ai/configuredModel.js';
import { labelReaderFor } from '@demilune/functions/src/labels/labelReader.js';
import { firebasePorts } from '@demilune/functions/src/platform/firebasePorts.js';
import { fakeReceipts } from '../fakeBilling/fakeReceipts.js';
import { folderMedia } from '../fakeMediaStore/server.js';
import { standInModel } from '../fakeModel/standInModel.js';
import { loopbackSignIn } from '../signIn/loopbackSignIn.js';

export function devPorts() {
  // The key comes from the shell, so the emulator has no secret to fetch.
  const realModel = { ...configuredModel(process.env), secrets: [] };
  return {
    ...firebasePorts(),
    model: realModel.isSet ? realModel : standInModel,
    // The stand-in cannot see, so without a real model labels go to the embedded reader.
    labelReader: labelReaderFor(realModel),
    media: folderMedia(process.env.DEMILUNE_DATA),
    signIn: loopbackSignIn(),
    receipts: fakeReceipts(),
  };
}
