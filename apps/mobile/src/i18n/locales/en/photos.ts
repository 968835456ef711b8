export const photos = {
  add: 'Add photo',
  replace: 'Replace',
  named: '{{action}}: {{label}}',
  denied: 'This app isn’t allowed to open your photos. Allow it in your phone’s settings.',
  unreadable: 'That file isn’t a picture that can be read.',
} as const;
