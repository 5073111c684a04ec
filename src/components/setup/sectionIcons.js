export const SECTION_ICONS = {
  build: 'build-outline',
  chassis: 'car-sport-outline',
  gearing: 'cog-outline',
  suspension: 'git-commit-outline',
  tires: 'disc-outline',
  scales: 'scale-outline',
  safety: 'shield-checkmark-outline',
};
