const path = require('node:path');

/** Jest transform: an SVG file becomes a host component that carries its fileName. */
module.exports = {
  process: (source, filePath) => ({
    code: `module.exports = props => require('react').createElement('SvgFile', {
      ...props, fileName: ${JSON.stringify(path.basename(filePath))},
    });`,
  }),
};
