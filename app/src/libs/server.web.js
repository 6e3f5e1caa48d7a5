export default { address: window.location.origin, usesCookie: true, sendsBlobs: true };
