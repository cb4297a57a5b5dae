export const conflictText = {
  settledElsewhere:
    'Some of its items were moved to another bill and settled there. Check both bills.',
  resolveTitle: 'Resolve this entry',
  alreadyResolved: 'That money was already dealt with on another device.',
  partlyUsed: 'Another device had already used some of that payment.',
  doesNotFit:
    "This payment can't go towards that bill. Hand it back or keep it.",
  notRestored: 'Records are taken back only after a restore from a backup.',
};
