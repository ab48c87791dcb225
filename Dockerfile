# Not tried: this image has never been built. See docs/operations.md.
FROM node:22-slim AS build
WORKDIR /app
COPY . .
RUN npm ci && npm run build
RUN rm -rf node_modules && npm ci --omit=dev --workspace @cloud-hr/server

FROM node:22-slim
WORKDIR /app
COPY --from=build /app .
RUN mkdir /files && chown node /files
USER node
# Also give it DATABASE_URL, APP_URL, APP_SECRET, SMTP_URL and MAIL_FROM.
ENV NODE_ENV=production FILES_DIR=/files
VOLUME /files
EXPOSE 3000
CMD ["node", "apps/server/dist/main.js"]
