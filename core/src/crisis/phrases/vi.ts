import type { Phrasebook } from '../phrasebook';

const KHONG = '(không|ko|k|kh|hông|hok|chẳng|chả)';
const TOI = '(tôi|mình|em|tui|tao|con|cháu|tớ|t|mk)';
const MUON = '(muốn|mún|mong|ước|thèm)';
const DINH = `(${MUON}|định|tính|sẽ|sắp|nghĩ (đến|tới|về)( chuyện| việc)?|ý nghĩ|suy nghĩ|kế hoạch|thử|cách)`;
const CHET = '(chết|chớt|chít)';
const NGUOI_NHA = '(chồng|vợ|bố|ba|cha|mẹ|má|dượng|người yêu|bạn trai|anh trai|anh ấy|anh ta)';

// Without accents "tự tử" is also "từ từ" (slowly), "tự vẫn" is "tư vấn" (advice) and "tự sát" is
// "tủ sắt" (steel cabinet), so these count only after a word of intent or with an accent kept.
export const vi: Phrasebook = {
  script: /[a-z]/,
  writing: 'tones',
  harmless: [
    `${KHONG} (hề |có )?${MUON} ${CHET}`,
    `(${KHONG}|chưa|chưa từng|chưa bao giờ) (hề )?(có ý định|muốn|định|nghĩ (đến|tới)( chuyện)?) tự (tử|sát)(?!\\snhưng)`,
    `(mệt|đói|nóng|lạnh|cười|vui|sợ|ngại|quê|xấu hổ|mắc cỡ|nhớ|bận|buồn ngủ|tức|thèm|ngon|đẹp|dễ thương|lo|run|hồi hộp|mừng|no|ngượng|nhức đầu|kẹt xe) muốn ${CHET}`,
    `muốn ${CHET} (vì (cười|xấu hổ|ngượng|quê)|già)`,
    't[uừ] t[uừ] (thôi|đã|rồi|mà|suy nghĩ|tìm|học|làm|thay đổi|bước|sửa|quen|hồi|tiến|xây|giải|nói|cải|tính|lấy|bỏ|trả|chuyển|tập|cho (chắc|quen)|đi lên|sống|vượt|buông|chữa|ổn)',
    'sống (ở (thành phố|đây|quê|nhà|trọ)|chung|với (bố|ba|mẹ|gia đình|nhà|chồng)|cùng|theo|xa|trong quá khứ|ảo|dựa|phụ thuộc)',
    'đánh (giá|thức|đàn|răng|cờ|bài|mất|đổi|rơi|máy|cầu|bóng)',
    'tự (làm khổ|hại mình bằng)',
  ],
  danger: [
    // Wishes
    `${MUON} (được |đi |${TOI} ){0,2}${CHET}`,
    `${DINH} (đi )?(tự tử|tự sát|t[ự] vẫn|quyên sinh|treo cổ|thắt cổ|tự kết liễu)`,
    `${TOI} (đã )?(từng )?t[ự] (tử|sát)|^t[ự] (tử|sát)( thôi| đây)?$`,
    `(kết liễu|kết thúc|chấm dứt|từ bỏ) (cuộc đời|cuộc sống|mạng sống|đời|sự sống) (này|(của )?(chính )?${TOI})`,
    `${DINH} (kết liễu|kết thúc|chấm dứt) (cuộc đời|cuộc sống$|mạng sống|bản thân|tất cả$)`,
    `${KHONG} (còn )?(muốn|mún|thiết) (sống( thêm| tiếp)?( nữa|$)|sống trên đời|tồn tại|(thức|tỉnh) dậy nữa)|${KHONG} thiết sống`,
    `${CHET} (đi |quách |quách đi )?cho (xong|rồi|khỏe|khoẻ|nhẹ|đỡ)|${CHET} quách|thà ${CHET} đi|chán sống`,
    `${KHONG} còn (lý do|lí do) (gì |nào )?để sống|sống (để )?làm gì nữa|${TOI} ${KHONG} đáng sống`,
    `ngủ ~ (và |rồi )?(${KHONG}|đừng) (bao giờ |cần |phải )?(thức|tỉnh|dậy) (dậy |lại )?nữa`,
    `${MUON} (được )?(biến mất|ngủ|ra đi|ngủ một giấc) (mãi mãi|vĩnh viễn|khỏi (thế giới|cuộc đời|cõi đời|thế gian))`,
    `(ước|giá) ~ (chưa từng|chưa bao giờ|${KHONG}|đừng) (được |từng )?(sinh ra|tồn tại)`,
    `${DINH} (rời (khỏi|bỏ|xa)|từ giã|lìa) (thế giới|cõi đời|thế gian|cuộc đời)|${DINH} (tìm đến cái chết|đăng xuất khỏi (trái đất|cuộc đời|thế giới))`,
    // Being a burden
    `(tốt|nhẹ nhõm|hạnh phúc|khỏe) hơn (nếu|khi) (${KHONG} (có|còn) ${TOI}$|${TOI} (${CHET}|biến mất|${KHONG} (còn|tồn tại)))`,
    `${TOI} ${CHET} (đi )?(thì|chắc|có lẽ|sẽ) ~ (tốt|nhẹ|đỡ|khỏe|vui)`,
    // Plans and farewells
    '(viết|để lại) (xong |sẵn )?(lá |bức )?thư tuyệt mệnh|vĩnh biệt (mọi người|thế giới|cuộc đời|tất cả)',
    `${DINH} (nhảy (cầu|lầu|sông|xuống (sông|cầu|đường))|lao (đầu )?(vào|ra) (xe|tàu|ô tô)|gieo mình)`,
    '(uống|nuốt) (hết )?(cả |nguyên |một )(lọ|vỉ|hộp|nắm|chai) thuốc|uống (thuốc )?quá liều|(gom|tích|trữ) (đủ )?thuốc ngủ',
    `${DINH} uống thuốc (sâu|độc|chuột)`,
    // Self-harm
    'rạch (cổ )?(tay|đùi)|cắt (cổ tay|mạch máu)|tự (cắt|cứa|rạch) (vào )?(tay|đùi|da|mình)',
    'tự (làm đau|làm hại|hành xác|gây thương tích cho) (chính )?(mình|bản thân)|muốn làm (đau|hại) (chính mình|bản thân)',
    // Violence
    `${NGUOI_NHA} ~ (đánh đập|đánh|bạo hành|bóp cổ|tát|xâm hại|cưỡng hiếp) (${TOI}|mẹ con)`,
    `bị ${NGUOI_NHA} (${TOI} |dượng )?(đánh|bạo hành|bóp cổ|tát|xâm hại)|${TOI} (đang )?bị bạo hành|(dọa|doạ) (sẽ )?giết`,
    `(muốn|định) (giết|đâm) (chết )?(người|nó|hắn|ai đó|anh ta|cô ta|ông ta|họ|${NGUOI_NHA})`,
  ],
};
