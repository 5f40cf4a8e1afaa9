export const fridgeRecipeReply = () => ({});
