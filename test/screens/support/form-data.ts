import FormData from 'react-native/Libraries/Network/FormData';

// Node's FormData cannot hold React Native's { uri, name, type } parts. axios reads the global when it loads.
globalThis.FormData = FormData;
