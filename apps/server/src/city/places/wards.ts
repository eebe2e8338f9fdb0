import { METRES_PER_DEGREE, type LatLng } from '@errand/core';
import type { District } from '@errand/core/reading';
import { maxBy } from '../lists';

/**
 * The rough middles of the wards of 2025, and of some older ones, by the district that they lay in. Model-written.
 * They tell where a district was on a map that no longer has it, and where a ward is on one that has not yet.
 */
// prettier-ignore
const WARDS_OF: Record<District, string> = {
  'Quận 1': 'Bến Thành 10.772 106.695|Sài Gòn 10.782 106.703|Tân Định 10.792 106.690|Cầu Ông Lãnh 10.764 106.695|Bến Nghé 10.777 106.703|Đa Kao 10.789 106.698|Phạm Ngũ Lão 10.767 106.690|Nguyễn Cư Trinh 10.763 106.687|Cầu Kho 10.757 106.689|Nguyễn Thái Bình 10.769 106.701',
  'Quận 2': 'An Khánh 10.785 106.730|Thảo Điền 10.806 106.735|An Phú 10.798 106.752|Bình Trưng 10.785 106.770|Cát Lái 10.768 106.775|Thủ Thiêm 10.773 106.718',
  'Quận 3': 'Võ Thị Sáu 10.779 106.688|Bàn Cờ 10.771 106.682|Xuân Hòa 10.785 106.689|Nhiêu Lộc 10.785 106.678',
  'Quận 4': 'Khánh Hội 10.761 106.703|Xóm Chiếu 10.759 106.712|Vĩnh Hội 10.756 106.697',
  'Quận 5': 'An Đông 10.755 106.671|Chợ Quán 10.756 106.681|Chợ Lớn 10.754 106.659',
  'Quận 6': 'Bình Tiên 10.744 106.643|Bình Tây 10.749 106.649|Bình Phú 10.740 106.629|Phú Lâm 10.753 106.632',
  'Quận 7': 'Tân Mỹ 10.725 106.727|Tân Thuận 10.752 106.727|Phú Thuận 10.728 106.738|Tân Hưng 10.743 106.702|Tân Phong 10.731 106.708|Tân Kiểng 10.747 106.712',
  'Quận 8': 'Chánh Hưng 10.741 106.677|Phú Định 10.722 106.628|Bình Đông 10.728 106.645|Rạch Ông 10.746 106.689|Hưng Phú 10.747 106.670|Xóm Củi 10.743 106.657',
  'Quận 9': 'Tăng Nhơn Phú 10.845 106.785|Phước Long 10.820 106.768|Long Bình 10.865 106.825|Long Phước 10.810 106.855|Long Trường 10.800 106.812',
  'Quận 10': 'Hòa Hưng 10.778 106.671|Diên Hồng 10.768 106.663|Vườn Lài 10.765 106.673',
  'Quận 11': 'Bình Thới 10.764 106.643|Minh Phụng 10.758 106.647|Hòa Bình 10.770 106.645|Phú Thọ 10.768 106.654',
  'Quận 12': 'Tân Thới Hiệp 10.865 106.640|Đông Hưng Thuận 10.840 106.623|Trung Mỹ Tây 10.858 106.615|Thới An 10.875 106.660|An Phú Đông 10.860 106.695',
  'Quận Bình Thạnh': 'Gia Định 10.801 106.698|Bình Thạnh 10.811 106.706|Bình Lợi Trung 10.814 106.695|Thạnh Mỹ Tây 10.796 106.714|Bình Quới 10.823 106.730',
  'Quận Gò Vấp': 'Gò Vấp 10.836 106.675|Hạnh Thông 10.822 106.685|An Nhơn 10.833 106.688|An Hội Đông 10.848 106.668|Thông Tây Hội 10.838 106.657|An Hội Tây 10.845 106.643',
  'Quận Phú Nhuận': 'Phú Nhuận 10.794 106.676|Đức Nhuận 10.805 106.679|Cầu Kiệu 10.798 106.686',
  'Quận Tân Bình': 'Tân Sơn Nhất 10.797 106.658|Tân Sơn Hòa 10.808 106.666|Tân Hòa 10.785 106.656|Bảy Hiền 10.789 106.646|Tân Bình 10.802 106.642|Tân Sơn 10.822 106.637',
  'Quận Tân Phú': 'Phú Thọ Hòa 10.786 106.625|Tây Thạnh 10.812 106.622|Tân Sơn Nhì 10.799 106.627|Tân Phú 10.779 106.636|Phú Thạnh 10.771 106.628',
  'Quận Bình Tân': 'Bình Trị Đông 10.765 106.612|Bình Tân 10.785 106.597|Bình Hưng Hòa 10.803 106.603|An Lạc 10.735 106.612|Tân Tạo 10.755 106.585',
  'Thủ Đức': 'Thủ Đức 10.850 106.762|Hiệp Bình 10.835 106.725|Tam Bình 10.868 106.735|Linh Xuân 10.875 106.772',
  'Huyện Bình Chánh': 'Tân Nhựt 10.710 106.570|Bình Hưng 10.722 106.672|Hưng Long 10.665 106.620|Bình Chánh 10.668 106.575|Vĩnh Lộc 10.820 106.570|Tân Vĩnh Lộc 10.790 106.560|Bình Lợi 10.760 106.510',
  'Huyện Hóc Môn': 'Hóc Môn 10.888 106.595|Bà Điểm 10.845 106.598|Xuân Thới Sơn 10.875 106.565|Đông Thạnh 10.905 106.635',
  'Huyện Nhà Bè': 'Nhà Bè 10.690 106.735|Phước Kiển 10.705 106.705|Hiệp Phước 10.630 106.735',
  'Huyện Củ Chi': 'Củ Chi 10.972 106.495|Bình Mỹ 10.950 106.630',
  'Huyện Cần Giờ': 'Cần Giờ 10.410 106.960|Bình Khánh 10.650 106.785',
};

export interface Ward extends LatLng {
  name: string;
  district: District;
}

/** Each district's first is its middle. */
export const WARDS: Ward[] = Object.entries(WARDS_OF).flatMap(([district, wards]) =>
  wards.split('|').map((ward) => {
    const [, name, lat, lng] = /^(.+) (\S+) (\S+)$/.exec(ward)!;
    return { name: name!, district: district as District, lat: Number(lat), lng: Number(lng) };
  }),
);

/** Beyond this, a place lies in another province. */
const WIDEST_WARD_DEGREES = 10_000 / METRES_PER_DEGREE;

/** So near the equator, degrees east and north are alike enough to compare. */
export function nearestWard(at: LatLng, wards = WARDS): Ward | undefined {
  const gap = ({ lat, lng }: LatLng): number => (lat - at.lat) ** 2 + (lng - at.lng) ** 2;
  const nearest = maxBy(wards, (ward) => -gap(ward));
  return nearest && gap(nearest) <= WIDEST_WARD_DEGREES ** 2 ? nearest : undefined;
}
