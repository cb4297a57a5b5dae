// Browsers have `crypto.getRandomValues` already, on plain-http pages too.
