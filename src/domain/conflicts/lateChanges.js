export const keepRefusedChange = (change, outcome) => outcome;
