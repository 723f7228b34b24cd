/** Why a submission waits for the organiser, worded for both the judge and the organiser. */
export const FLAG_REASONS = {
  differs: 'A different version of this sheet was already submitted.',
  amendment: 'The judge amended this sheet after submitting it.',
  spare: 'This spare sheet needs matching to a ride.',
  'test-changed': "The class's test changed after the sheet was downloaded.",
  'ride-changed': "The ride's horse, rider or class changed after the sheet was downloaded.",
  withdrawn: 'This ride was withdrawn or scratched.',
  'judge-replaced': 'Another judge is assigned to this position.',
  voided: "The organiser voided or moved this ride's earlier sheet.",
  'event-completed': 'This sheet arrived after the event was marked completed.',
} as const;
export type FlagReason = keyof typeof FLAG_REASONS;
