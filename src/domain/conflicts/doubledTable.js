export const joinDoubledOrders = () => ({writes: [], stockMoves: []});
