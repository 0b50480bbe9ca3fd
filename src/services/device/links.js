import {Linking} from 'react-native';

/** @type {import('../serviceTypes').Links} */
export const links = {openUrl: url => Linking.openURL(url)};
