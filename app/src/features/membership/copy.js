export const membershipCopy = {
  allowance: {
    free: '{{left}} of {{limit}} free uses left today',
    member: '{{left}} of {{limit}} uses left today',
  },
  consent: { title: 'Before you use the AI', agree: 'Agree and continue' },
};
