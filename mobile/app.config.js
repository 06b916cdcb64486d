/** API_URL is the server that the phone app talks to. The web app always talks to the one that served it. */
module.exports = ({ config }) => ({ ...config, extra: { ...config.extra, apiUrl: process.env.API_URL } });
