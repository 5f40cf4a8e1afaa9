import app from '@demilune/app/app.json' with { type: 'json' };

export default { ...app.expo, extra: { supportEmail: 'hello@example.com' } };
