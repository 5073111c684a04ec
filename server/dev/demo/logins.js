export const DEMO_LOGINS = [
  { key: 'owner', displayName: 'Mara Lindqvist', role: 'owner', jobTitle: 'none' },
  { key: 'admin', displayName: 'Tom Okafor', role: 'admin', jobTitle: 'engineer' },
  { key: 'engineer', displayName: 'Rina Endo', role: 'member', jobTitle: 'engineer' },
  { key: 'driver', displayName: 'Luca Dorn', role: 'member', jobTitle: 'driver' },
  { key: 'secondDriver', displayName: 'Ines Varga', role: 'member', jobTitle: 'driver' },
  { key: 'spotter', displayName: 'Sam Whitlow', role: 'member', jobTitle: 'spotter' },
  { key: 'media', displayName: 'Noor Haddad', role: 'member', jobTitle: 'media' },
  { key: 'sponsor', displayName: 'Sofia Petrov', role: 'sponsor', jobTitle: 'none' },
].map((login) => ({ ...login, email: `${login.key.toLowerCase()}@apex27.example` }));
