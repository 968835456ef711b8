export const ratings = {
  title: 'Ratings',
  question: 'How was your order?',
  stars_one: '{{count}} star',
  stars_other: '{{count}} stars',
  comment: 'Comment',
  commentHint: 'Optional. Only the restaurant reads it.',
  send: 'Send rating',
  thanks: 'Thanks for rating',
  average_one: '{{average}} stars from {{count}} rating',
  average_other: '{{average}} stars from {{count}} ratings',
  emptyTitle: 'No ratings yet',
  emptyMessage:
    'Customers can rate an order once it is delivered. Only your restaurant sees their comments.',
} as const;
