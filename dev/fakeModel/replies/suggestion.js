export const suggestionReply = () => ({});
