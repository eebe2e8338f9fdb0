import { TinyExtract } from './tinyExtract';

/** Two districts, each with a Lê Lợi, and a market that a stop, a shop and a second mapper have all named. */
export function sampleTown() {
  const town = new TinyExtract();
  const boundary = (name: string, admin_level: string) => ({ boundary: 'administrative', admin_level, name });
  town.block(boundary('Quận 1', '6'), [-500, -500], [1500, 1500]);
  town.block(boundary('Phường Mẫu', '10'), [-400, -400], [1400, 1400]);
  town.block(boundary('Quận Gò Vấp', '6'), [2500, -500], [4500, 1500]);

  town.road({ highway: 'primary', name: 'Đường Lê Lợi' }, [0, 0], [1000, 0]);
  town.road({ highway: 'primary', name: 'Đường 3 Tháng 2' }, [1000, 0], [3000, 0]);
  town.road({ highway: 'primary', name: 'Lê Lợi' }, [3000, 0], [4000, 0]);
  town.road({ highway: 'primary', name: 'Cách Mạng Tháng Tám' }, [0, 0], [0, 1000]);
  town.road({ highway: 'service', name: 'Hẻm 12 Lê Lợi' }, [100, 200], [100, 0]);
  town.node([400, 10], { 'addr:housenumber': '101', 'addr:street': 'Lê Lợi' });
  town.node([800, 10], { 'addr:housenumber': '141', 'addr:street': 'Đường Lê Lợi' });

  town.block(
    { amenity: 'marketplace', name: 'Chợ Hoa Sen', 'name:en': 'Lotus Bazaar' },
    [550, 40],
    [650, 140],
  );
  town.node([610, 95], { amenity: 'marketplace', name: 'Cho Hoa Sen' });
  town.node([600, 5], { highway: 'bus_stop', name: 'Chợ Hoa Sen' });
  town.node([20, 20], { shop: 'jewelry', name: 'Tiệm vàng Chợ Hoa Sen' });
  town.node([900, 900], { amenity: 'hospital', name: 'Bệnh viện Ðông Phương' });
  town.node([300, 900], { amenity: 'university', name: 'Trường Đại học Mỹ Tâm TP.HCM' });
  town.node([200, 30], { shop: 'convenience', name: 'MiniStop' });
  town.node([3800, 30], { shop: 'convenience', name: 'MiniStop' });
  town.node([200, 600], { amenity: 'cafe', name: 'Quán Mây' });
  town.node([300, 600], { amenity: 'cafe', name: 'Quán Mấy Cô' });
  town.node([700, 600], { amenity: 'cafe', name: '<img src=x onerror=alert(1)>' });

  town.block({ leisure: 'park' }, [100, 300], [400, 500]);
  const banks = [
    town.way({}, [-300, -300], [1200, -300], [1200, -200]),
    town.way({}, [-300, -300], [-300, -200], [1200, -200]),
  ];
  town.relation(
    { type: 'multipolygon', natural: 'water' },
    ['outer', 'way', banks[0]!],
    ['outer', 'way', banks[1]!],
  );
  return town;
}
