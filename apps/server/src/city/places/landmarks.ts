import { splitHouseNumber } from '@errand/core/reading';
import { parseAddress } from './districts';
import type { PlaceRecord } from './placeRecord';

type Landmark = [names: string, address: string, lat: number, lng: number, prominence: number];

/** The first name is the one shown. */
// prettier-ignore
const LANDMARKS: Landmark[] = [
  ['Chợ Bến Thành|Ben Thanh Market', 'Lê Lợi, Quận 1', 10.7725, 106.698, 1],
  ['Chợ Tân Định|Tan Dinh Market', '336 Hai Bà Trưng, Quận 1', 10.7899, 106.69, 0.9],
  ['Chợ Bình Tây|Binh Tay Market|Chợ Lớn', '57A Tháp Mười, Quận 6', 10.7495, 106.651, 0.9],
  ['Chợ An Đông|An Dong Market', '34 An Dương Vương, Quận 5', 10.7581, 106.6722, 0.8],
  ['Chợ Bà Chiểu|Ba Chieu Market', '40 Diên Hồng, Quận Bình Thạnh', 10.8018, 106.6988, 0.8],
  ['Chợ hoa Hồ Thị Kỷ|Ho Thi Ky Flower Market', 'Hồ Thị Kỷ, Quận 10', 10.7652, 106.6764, 0.7],
  ['Chợ Phạm Văn Hai|Pham Van Hai Market', '128 Phạm Văn Hai, Quận Tân Bình', 10.7942, 106.6632, 0.7],
  ['Landmark 81|Vincom Landmark 81', '720A Điện Biên Phủ, Quận Bình Thạnh', 10.795, 106.7219, 1],
  ['Tháp Bitexco|Bitexco Financial Tower', '2 Hải Triều, Quận 1', 10.7717, 106.7044, 0.9],
  ['Sân bay Tân Sơn Nhất|Tan Son Nhat International Airport|SGN', 'Trường Sơn, Quận Tân Bình', 10.8136, 106.6622, 1],
  ['Ga Sài Gòn|Saigon Railway Station', '1 Nguyễn Thông, Quận 3', 10.7822, 106.6772, 0.9],
  ['Bến xe Miền Đông|Mien Dong Bus Station', '292 Đinh Bộ Lĩnh, Quận Bình Thạnh', 10.8148, 106.7113, 0.9],
  ['Bến xe Miền Tây|Mien Tay Bus Station', '395 Kinh Dương Vương, Quận Bình Tân', 10.7405, 106.619, 0.9],
  ['Nhà thờ Đức Bà|Notre-Dame Cathedral', '1 Công xã Paris, Quận 1', 10.7798, 106.699, 0.95],
  ['Bưu điện Thành phố|Saigon Central Post Office', '2 Công xã Paris, Quận 1', 10.7799, 106.6999, 0.8],
  ['Dinh Độc Lập|Independence Palace|Dinh Thống Nhất|Reunification Palace', '135 Nam Kỳ Khởi Nghĩa, Quận 1', 10.777, 106.6953, 0.9],
  ['Nhà hát Thành phố|Saigon Opera House', '7 Công trường Lam Sơn, Quận 1', 10.7766, 106.7032, 0.8],
  ['Phố đi bộ Nguyễn Huệ|Nguyen Hue Walking Street', 'Nguyễn Huệ, Quận 1', 10.7741, 106.7036, 0.7],
  ['Phố đi bộ Bùi Viện|Bui Vien Walking Street', 'Bùi Viện, Quận 1', 10.7672, 106.6935, 0.7],
  ['Hồ Con Rùa|Turtle Lake', 'Công trường Quốc Tế, Quận 3', 10.7826, 106.6959, 0.8],
  ['Bảo tàng Chứng tích Chiến tranh|War Remnants Museum', '28 Võ Văn Tần, Quận 3', 10.7795, 106.6921, 0.8],
  ['Bến Nhà Rồng|Dragon Wharf', '1 Nguyễn Tất Thành, Quận 4', 10.7682, 106.7068, 0.8],
  ['Thảo Cầm Viên|Saigon Zoo and Botanical Gardens|Sở thú', '2 Nguyễn Bỉnh Khiêm, Quận 1', 10.7875, 106.7053, 0.9],
  ['Công viên Tao Đàn|Tao Dan Park', 'Trương Định, Quận 1', 10.7745, 106.6925, 0.7],
  ['Công viên Gia Định|Gia Dinh Park', 'Hoàng Minh Giám, Quận Phú Nhuận', 10.8118, 106.6747, 0.8],
  ['Công viên Đầm Sen|Dam Sen Park', '3 Hòa Bình, Quận 11', 10.7661, 106.6389, 0.9],
  ['Chùa Vĩnh Nghiêm|Vinh Nghiem Pagoda', '339 Nam Kỳ Khởi Nghĩa, Quận 3', 10.7906, 106.6824, 0.8],
  ['Chùa Ngọc Hoàng|Jade Emperor Pagoda', '73 Mai Thị Lựu, Quận 1', 10.792, 106.6982, 0.7],
  ['Chùa Bà Thiên Hậu|Thien Hau Temple', '710 Nguyễn Trãi, Quận 5', 10.7532, 106.6612, 0.7],
  ['Bệnh viện Chợ Rẫy|Cho Ray Hospital', '201B Nguyễn Chí Thanh, Quận 5', 10.7578, 106.6595, 0.9],
  ['Bệnh viện Từ Dũ|Tu Du Hospital', '284 Cống Quỳnh, Quận 1', 10.7686, 106.6857, 0.8],
  ['Bệnh viện Nhi Đồng 1|Children’s Hospital 1', '341 Sư Vạn Hạnh, Quận 10', 10.7687, 106.6701, 0.7],
  ['Đại học Bách Khoa|University of Technology', '268 Lý Thường Kiệt, Quận 10', 10.7726, 106.6594, 0.9],
  ['Đại học RMIT|RMIT University', '702 Nguyễn Văn Linh, Quận 7', 10.7295, 106.6939, 0.8],
  ['Saigon Centre|Takashimaya', '65 Lê Lợi, Quận 1', 10.7731, 106.701, 0.7],
  ['Vincom Center Đồng Khởi', '72 Lê Thánh Tôn, Quận 1', 10.7781, 106.702, 0.7],
  ['Vạn Hạnh Mall', '11 Sư Vạn Hạnh, Quận 10', 10.7706, 106.6698, 0.7],
  ['Crescent Mall', '101 Tôn Dật Tiên, Quận 7', 10.7287, 106.7187, 0.9],
  ['Lotte Mart Quận 7|Lotte Mart Nam Sài Gòn', '469 Nguyễn Hữu Thọ, Quận 7', 10.741, 106.7019, 0.8],
  ['Vincom Mega Mall Thảo Điền', '161 Xa lộ Hà Nội, Quận 2', 10.8022, 106.741, 0.8],
];

/** Ho Chi Minh City's best-known places, so that a new installation can take an order before it has a map. */
export const landmarks: PlaceRecord[] = LANDMARKS.map(([names, address, lat, lng, prominence]) => {
  const [name, ...aliases] = names.split('|');
  return { name: name!, aliases, address, lat, lng, prominence, role: 'spot', kind: '', radiusM: 60 };
});

/** The streets that they stand on, for a city with no others. */
export const landmarkStreets: PlaceRecord[] = landmarks.map((landmark) => {
  const { street, district = '' } = parseAddress(landmark.address, true);
  const name = splitHouseNumber(street)?.street ?? street;
  return { ...landmark, name, aliases: [], address: district, role: 'street', prominence: 0.3, radiusM: 0 };
});
