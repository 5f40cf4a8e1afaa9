export { askAi, askToUseAi, stopWaiting } from './askAi';
export { AiAnswersCard } from './components/AiAnswersCard';
export { askForAiConsent, useAiProvider, useHasAiConsent } from './consent';
export { aiCopy } from './copy';
export { startFetchingAiAnswers } from './fetchAnswers';
export { discardAiRequest, markPhotoOwned, releasePhoto } from './requestPhotos';
export { closeAiRequest, requestById as aiRequestById, useAiRequests } from './requests';
