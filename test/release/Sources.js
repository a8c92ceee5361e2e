const path = require('node:path');

// The project's own files among a source map's `sources`, as paths from the root.
function projectFiles(sources, root) {
  return sources
    .map((source) => path.relative(root, path.resolve(root, source)).split(path.sep))
    .filter((segments) => !segments.includes('node_modules'))
    .map((segments) => segments.join('/'));
}

const isDevelopmentOnly = (file) => /^(dev|test)\/|(^|\/)__test__\//.test(file);

module.exports = {isDevelopmentOnly, projectFiles};
