export const LOGISTICS_FIELDS = [
  { name: 'transport', label: 'Transport', icon: 'bus-outline', example: 'Who drives, and when' },
  {
    name: 'paddockSpot',
    label: 'Paddock spot',
    icon: 'location-outline',
    example: 'Garage or row',
  },
  { name: 'hotel', label: 'Hotel', icon: 'bed-outline', example: 'Name, address, booking' },
  { name: 'logistics', label: 'Notes', icon: 'reader-outline', example: 'Passes, fuel, catering' },
];
