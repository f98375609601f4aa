// CommonJS without newer syntax, so that an old Node can run it.
const { engines } = require('../package.json');
const satisfies = require('semver/functions/satisfies');

if (!satisfies(process.version, engines.node)) {
  console.error(
    `Droplight needs Node ${engines.node}, but this is ${process.version}: install a current LTS release from nodejs.org and run npm ci again.`,
  );
  process.exit(1);
}
