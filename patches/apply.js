// The patches are for the phone's libraries, which an install of the server alone leaves out.
if (require('node:fs').existsSync('node_modules/react-native')) {
  require('node:child_process').execSync('patch-package --error-on-fail', {
    stdio: 'inherit',
  });
}
