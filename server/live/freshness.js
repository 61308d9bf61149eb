/**
 * Holds each request until this process has applied whatever is due.
 * A route with `config.answersFromMemory` goes ahead if the database does not let that happen.
 */
export function holdRequestsWhileBehind(app, timekeeper) {
  app.addHook('onRequest', (request, reply, done) => {
    if (!timekeeper.isBehind) return done();
    const { answersFromMemory } = request.routeOptions.config;
    (answersFromMemory ? timekeeper.catchUpIfAble() : timekeeper.catchUp()).then(() => done(), done);
  });
}
