export const ticket = {
  print: 'Print ticket',
  paper: 'Paper width',
  width: '{{count}} mm',
  failed: 'The print dialog couldn’t be opened',
  readyBy: 'Ready by {{time}}',
  change: 'Change to bring',
  notice: 'This is not an official receipt or invoice.',
} as const;
