export const privacy = {
  title: 'Privacy notice',
  download: 'Download my data',
  signedInAs: 'You are signed in as {{email}}.',
  signInToDelete: 'Sign in to delete your account',
  operator:
    'This service is run by {{operator}}. Your data is kept on their server, and they answer for it.',
  noOperator:
    'This service is run by someone in your area, on their own server. They have not given their name here; ask a restaurant that you order from.',
  kept: {
    title: 'What is kept',
    text: 'Your name, email, phone and saved addresses; your orders, notes, ratings and favourites; the reference numbers of your transfers, and any account you give for a refund. They are used to run your orders, and for nothing else. There are no ads and no trackers.',
  },
  seen: {
    title: 'Who sees it',
    text: 'A restaurant’s owner, staff and riders see your name, phone, address and order when you order from them. Other customers see only a restaurant’s average rating. Whoever runs the server can reach all of its data.',
  },
  location: {
    title: 'Location',
    text: 'Your location is read only to place your address’s pin. A rider’s position is shared with the customer and the restaurant while an order is out, and deleted when it ends.',
  },
  ids: {
    title: 'Senior citizen and PWD IDs',
    text: 'The name and number that you give for the discount are kept with that order, for that restaurant’s records, until you delete your account. No photo of the ID is taken.',
  },
  outside: {
    title: 'Other services',
    text: 'If the operator has turned them on, a mail provider carries mail to you, Expo and Apple or Google carry notifications, and TomTom supplies the map through this server.',
  },
  howLong: {
    title: 'How long',
    text: 'Until you delete your account. Restaurants then keep the amounts, dishes and transfer references of past orders, with nothing that names you. An account that you gave for a refund is kept until that refund is sent. The operator’s backups hold older copies until they are replaced.',
  },
  rights: {
    title: 'Your choices',
    text: 'In Profile you can correct your details, download your data and delete your account.',
  },
} as const;
