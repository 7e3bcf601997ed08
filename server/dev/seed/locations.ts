export const LOCATIONS = {
  haveli: {
    locationName: 'Haveli courtyard',
    address: 'Amer Road, Jaipur 302002',
    lat: 26.9855,
    lng: 75.8513,
  },
  millStudio: {
    locationName: 'Mill Studio, floor 2',
    address: 'Senapati Bapat Marg, Lower Parel, Mumbai 400013',
    lat: 18.9949,
    lng: 72.8258,
  },
  ballardEstate: {
    locationName: 'Ballard Estate',
    address: 'Calicut Road, Fort, Mumbai 400001',
    lat: 18.9345,
    lng: 72.8402,
  },
  bandraShowroom: {
    locationName: 'Ambar showroom',
    address: 'Turner Road, Bandra West, Mumbai 400050',
    lat: 19.0596,
    lng: 72.8295,
  },
  madhIsland: {
    locationName: 'Madh Island villa',
    address: 'Madh–Marve Road, Malad West, Mumbai 400061',
    lat: 19.1452,
    lng: 72.7935,
  },
  chettinadHouse: {
    locationName: 'Chettinad house',
    address: 'Kutchery Road, Mylapore, Chennai 600004',
    lat: 13.0368,
    lng: 80.2707,
  },
  newYorkLoft: {
    locationName: 'Daylight loft',
    address: 'West 26th Street, New York, NY 10001',
    lat: 40.7503,
    lng: -74.0047,
  },
};
