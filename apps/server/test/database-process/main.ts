import { connect } from '../../src/infra/db/connect';

const connecting = connect({ dataDir: String(process.env.DATA_DIR) });

process.on('message', (statement: string) => {
  void connecting.then(({ pool }) =>
    pool.query(statement).then(
      () => process.send?.('acknowledged'),
      // Like a server, this carries on after a failed query.
      () => undefined,
    ),
  );
});
process.on('disconnect', () => process.exit());
