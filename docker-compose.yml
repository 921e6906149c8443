# Needs a .env file beside it with MONGO_PASSWORD (openssl rand -hex 24) and the server's settings. See docs/server.md.
services:
  mongo:
    image: mongo:8.0
    restart: always
    environment:
      MONGO_INITDB_ROOT_USERNAME: app
      MONGO_INITDB_ROOT_PASSWORD: ${MONGO_PASSWORD:?Set MONGO_PASSWORD in .env}
      # Without this, MongoDB 8.0 refuses to start on Linux 6.19 and later.
      GLIBC_TUNABLES: glibc.pthread.rseq=1
    # A replica set with a password also needs a key file.
    entrypoint:
      - bash
      - -c
      - |
        install --owner mongodb --mode 400 <(echo "$$MONGO_INITDB_ROOT_PASSWORD") /data/configdb/member.key
        exec docker-entrypoint.sh mongod --quiet --bind_ip_all --replSet slr --keyFile /data/configdb/member.key
    # The first check forms the set.
    healthcheck:
      test:
        - CMD-SHELL
        - >-
          mongosh --quiet --host mongo -u app -p "$$MONGO_INITDB_ROOT_PASSWORD" --eval
          'if (!db.hello().setName) rs.initiate({ _id: "slr", members: [{ _id: 0, host: "mongo:27017" }] }); quit(db.hello().isWritablePrimary ? 0 : 1)'
      interval: 10s
      start_period: 60s
    volumes:
      - database:/data/db

  server:
    build: .
    restart: always
    env_file: .env
    environment:
      MONGODB_URI: mongodb://app:${MONGO_PASSWORD}@mongo:27017/shared-loan-rental?replicaSet=slr&authSource=admin
    depends_on:
      mongo:
        condition: service_healthy
    ports:
      - 127.0.0.1:4000:4000
    stop_grace_period: 30s
    volumes:
      - data:/data

volumes:
  database:
  data:
