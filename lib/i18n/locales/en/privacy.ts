export default {
  policyTitle: 'Privacy policy',
  policy: {
    stored: {
      title: 'What we keep',
      body: 'Your phone number and name, and what you choose to add: birthday, photo, e-mail and addresses. Your bookings, orders, receipts, courses and points, and the notes that a branch makes to serve you. Treatment notes only with your consent. For staff, also employment, leave and pay. Card details go to the payment provider and never reach us.',
    },
    readers: {
      title: 'Who sees it',
      body: 'A branch that serves you sees your name, phone, birthday, points and courses, and its own visits, orders and notes. Head office sees the whole chain. Investors see totals only. We do not sell your data.',
    },
    services: {
      title: 'Other services',
      body: 'Our SMS and e-mail providers receive the messages that we send you. The payment provider receives an amount and a reference. Firebase Crashlytics receives error reports with your role and device details, without your name or phone number.',
    },
    permissions: {
      title: 'On your device',
      body: 'Photo access is asked for only when you pick a photo, and the camera only when the front desk scans a member code. Some data is saved on the device for use offline, and is removed when you sign out.',
    },
    choices: {
      title: 'Your choices',
      body: 'Offers are sent only if you opt in. In Profile you can correct your details, change notifications, withdraw consent and delete your account. Any branch can answer questions about your data.',
    },
  },
  deletion: {
    erased:
      'Deleting your account erases your name, phone number, e-mail, birthday, photo, addresses, notes and inbox.',
    kept: 'Financial and order records are kept without your name. You can sign up again with the same number, as a new customer.',
    question: 'Delete your account?',
    irreversible: 'Your personal data will be erased. This cannot be undone.',
    confirm: 'Delete for good',
  },
  losses: {
    pointsBalance: 'You will lose {{count, grouped}} points.',
    pointsBalance_one: 'You will lose {{count}} point.',
    courseVisitCount: 'You will lose {{count}} unused course visits.',
    courseVisitCount_one: 'You will lose {{count}} unused course visit.',
    appointmentCount: '{{count}} appointments will be cancelled.',
    appointmentCount_one: '{{count}} appointment will be cancelled.',
    orderCount: '{{count}} orders will be cancelled, and refunded if paid.',
    orderCount_one: '{{count}} order will be cancelled, and refunded if paid.',
    shippedOrderCount: 'A parcel on its way keeps its address until it arrives.',
  },
  errors: { has_staff_role: 'You have a staff or owner role. Have it removed before deleting your account.' },
};
