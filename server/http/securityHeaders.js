import helmet from 'helmet';

const SELF = "'self'";

const contentSecurityPolicy = {
  useDefaults: false,
  directives: {
    defaultSrc: [SELF],
    baseUri: [SELF],
    formAction: [SELF],
    frameAncestors: [SELF],
    objectSrc: ["'none'"],
    // react-native-web inserts its style sheet at run time.
    styleSrc: [SELF, "'unsafe-inline'"],
    fontSrc: [SELF, 'data:'],
    // Photos stored on the device are shown and read through blob: and data: URLs.
    imgSrc: [SELF, 'blob:', 'data:'],
    connectSrc: [SELF, 'blob:', 'data:'],
    frameSrc: [SELF, 'blob:'],
  },
};

const setHttpsHeaders = helmet({ contentSecurityPolicy });
const setHttpHeaders = helmet({ contentSecurityPolicy, strictTransportSecurity: false });

/** Sets the security headers, and forbids caching unless a later handler sets its own Cache-Control. */
export function setSecurityHeaders(request, response, next) {
  response.set('Cache-Control', 'no-store');
  (request.secure ? setHttpsHeaders : setHttpHeaders)(request, response, next);
}
