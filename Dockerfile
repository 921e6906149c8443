FROM node:22-slim AS build
WORKDIR /source
COPY . .
RUN npm pack --silent --pack-destination /tmp

FROM node:22-slim
RUN --mount=from=build,source=/tmp,target=/package npm install --global /package/shared-loan-rental-*.tgz \
  && npm cache clean --force \
  && install --directory --owner node --mode 700 /data
USER node
ENV HOST=0.0.0.0 DATA_DIR=/data MALLOC_ARENA_MAX=2 MALLOC_MMAP_THRESHOLD_=131072
VOLUME /data
EXPOSE 4000
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:4000/health').then(({ ok }) => process.exit(ok ? 0 : 1))"]
ENTRYPOINT ["shared-loan-rental"]
