export default {
  title: 'Inbox',
  openDeviceSettings: 'Open Settings',
  fieldErrors: { invalid_email: 'Enter an address such as name@example.com.' },
  errors: { email_unavailable: 'We could not send the e-mail. Check the address and try again shortly.' },
};
