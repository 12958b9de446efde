const { name, slug, version, scheme, userInterfaceStyle, backgroundColor, web } = require('../app.json').expo;

// Native builds come from the root project; this one only serves the bundle.
module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  backgroundColor,
  web: { ...web, favicon: `../${web.favicon}` },
};
