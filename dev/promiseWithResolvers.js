// Preloaded into the Expo CLI, whose dev server needs this method of Node 22 to rebuild a bundle.
Promise.withResolvers ??= () => {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) =>
    Object.assign(resolvers, { resolve, reject }),
  );
  return resolvers;
};
