import { setGlobalOptions } from 'firebase-functions/options';

// The app calls this region. An instance serves many requests at once, which share its memory.
setGlobalOptions({ region: 'us-central1', memory: '512MiB' });
