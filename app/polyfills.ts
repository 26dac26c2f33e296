// Hermes has no crypto.getRandomValues, which server IDs and SCRAM nonces need.
import "react-native-get-random-values";

import { Buffer } from "buffer";

// The SASLprep library reads its Unicode tables through a global Buffer.
globalThis.Buffer = Buffer;
