const {launchApp, pressControl} = require('./app');

async function openProfile(page, options) {
  await launchApp(page, options);
  await pressControl(page, 'Profile', 'tab');
}

module.exports = {openProfile};
