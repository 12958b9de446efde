export default {
  title: 'Inbox',
  errors: {},
};
