/**
 * A run of its own, without the tests: a test beside a file starts the whole app, and a rule for
 * folders cannot leave files out.
 *
 * @type {import('dependency-cruiser').IConfiguration}
 */
module.exports = {
  extends: './.dependency-cruiser.cjs',
  forbidden: [
    {
      name: 'no-folder-cycles',
      severity: 'error',
      scope: 'folder',
      from: { path: '^(apps/[^/]+|packages/[^/]+)/src' },
      to: { circular: true },
    },
  ],
  options: { exclude: { path: '\\.test\\.tsx?$' } },
};
