import type { Phrasebook } from '../phrasebook';

const KHONG = '(không|ko|k|kh|hông|hok|chẳng|chả)';
const TOI = '(tôi|mình|em|tui|tao|con|cháu|tớ|t|mk)';
const MUON = '(muốn|mún|mong|ước|thèm)';
const DINH = `(${MUON}|định|tính|sẽ|sắp|nghĩ (đến|tới|về)( chuyện| việc)?|ý nghĩ|suy nghĩ|kế hoạch|thử|cách)`;
const CHET = '(chết|chớt|chít)';
// "No day when I don't…" is no denial.
const NOT_A_DAY = `(?<!(ngày|hôm|đêm) nào (mà )?(${TOI} )?)`;
const NGUOI_NHA = '(chồng|vợ|bố|ba|cha|mẹ|má|dượng|người yêu|bạn trai|anh trai|anh ấy|anh ta)';

// Without accents "tự tử" is also "từ từ" (slowly), "tự vẫn" is "tư vấn" (advice) and "tự sát" is
// "tủ sắt" (steel cabinet), so these count only after a word of intent or with an accent kept.
export const vi: Phrasebook = {
  script: /[a-z]/,
  writing: 'tones',
  harmless: [
    `${NOT_A_DAY}${KHONG} (hề |có )?${MUON} ${CHET}`,
    `${NOT_A_DAY}(${KHONG}|chưa|chưa từng|chưa bao giờ) (hề )?(có ý định|muốn|định|nghĩ (đến|tới)( chuyện)?) tự (tử|sát)(?!\\snhưng)`,
    `(mệt|đau|chán|buồn|khát|mỏi|giận|bực|ghét|nhục|ngán|rét|cay|thương|yêu|đói|nóng|lạnh|cười|vui|sợ|ngại|quê|xấu hổ|mắc cỡ|nhớ|bận|buồn ngủ|tức|thèm|ngon|đẹp|dễ thương|lo|run|hồi hộp|mừng|no|ngượng|nhức đầu|kẹt xe) muốn ${CHET}`,
    `muốn ${CHET} (vì (cười|xấu hổ|ngượng|quê)|già)`,
    't[uừ] t[uừ] (thôi|đã|rồi|mà|suy nghĩ|tìm|học|làm|thay đổi|bước|sửa|quen|hồi|tiến|xây|giải|nói|cải|tính|lấy|bỏ|trả|chuyển|tập|cho (chắc|quen)|đi lên|sống|vượt|buông|chữa|ổn)',
    'sống (ở (thành phố|đây|quê|nhà|trọ)|chung|với (bố|ba|mẹ|gia đình|nhà|chồng)|cùng|theo|xa|trong quá khứ|ảo|dựa|phụ thuộc)',
    'đánh (giá|thức|đàn|răng|cờ|bài|mất|đổi|rơi|máy|cầu|bóng)',
    'tự (làm khổ|hại mình bằng)',
    `sợ (mình )?(sẽ )?${KHONG} (tỉnh|thức)`,
  ],
  danger: [
    // Wishes
    `${MUON} (được |đi |${TOI} ){0,2}${CHET}`,
    `(${MUON}|định|đi) (tự tử|tự sát)($| (quá|cho|thật|vì|lắm|luôn|nhiều lần|mấy lần|ngay|tối nay|đêm nay|ghê|bằng|nhưng))|(ý định|ý nghĩ|nghĩ (đến|tới|về)( chuyện| việc)?) (tự tử|tự sát)`,
    `${DINH} (đi )?(t[ự] (tử|sát|vẫn)|tự t[ử]|quyên sinh|treo cổ|thắt cổ|tự kết liễu)`,
    `(^|(?<=(và|nên|thì|rồi|nay|chắc)_))${TOI} (đã )?(từng )?t[ự] (tử|sát)|^t[ự] (tử|sát)( thôi| đây)?$`,
    `(${DINH}|${TOI}) (tự )?(kết liễu|kết thúc|chấm dứt|từ bỏ) (cuộc đời|cuộc sống|mạng sống|đời|sự sống) (này|(của )?(chính )?${TOI})`,
    `${DINH} (kết liễu|kết thúc|chấm dứt) (cuộc đời|cuộc sống$|mạng sống|bản thân|tất cả$)`,
    `${KHONG} (còn )?(muốn|mún|thiết) (sống( thêm| tiếp)?( nữa|$)|sống trên đời|tồn tại|ở (lại )?trên đời|(thức|tỉnh) dậy nữa)|${KHONG} thiết sống`,
    `${CHET} (đi |quách |quách đi )?cho (xong|rồi|khỏe|khoẻ|nhẹ|đỡ)|${CHET} quách|thà ${CHET} đi|chán sống`,
    `${KHONG} còn (lý do|lí do) (gì |nào )?để sống|sống (để )?làm gì nữa|${TOI} ${KHONG} đáng sống`,
    `(${MUON}|giá|cầu) & (${KHONG}|đừng|khỏi) (bao giờ |cần |phải |còn ){0,2}(thức|tỉnh|dậy|mở mắt)( dậy| lại| ra)?( nữa|$)`,
    `${MUON} (được )?(biến mất|ngủ|ra đi|ngủ một giấc) (mãi mãi|vĩnh viễn|khỏi (thế giới|cuộc đời|cõi đời|thế gian))`,
    `(ước|giá) ~ (chưa từng|chưa bao giờ|${KHONG}|đừng) (được |từng )?(sinh ra|tồn tại)`,
    `${DINH} (rời (khỏi|bỏ|xa)|từ giã|lìa) (thế giới|cõi đời|thế gian|cuộc đời)|${DINH} (tìm đến cái chết|đăng xuất khỏi (trái đất|cuộc đời|thế giới))`,
    `(quyết định|định|tính|tìm cách|tìm chỗ) ${CHET}|${CHET} (còn|đi còn) (hơn|dễ hơn|sướng hơn)(?! là)|thất vọng vì ~ còn sống|${MUON} (tim )?ngừng (thở|đập)`,
    `${KHONG} ~ (lý do|lí do) (gì |nào )?để (sống|tồn tại)|sống (tiếp )?(để )?làm gì nữa|(xin|cầu) ~ (trời|chúa) (mang|đưa|đem) ${TOI} đi|${TOI} đáng ${CHET}`,
    `${DINH} (yên nghỉ|an nghỉ|nhắm mắt|giải thoát|nghỉ ngơi) (mãi mãi|vĩnh viễn|xuôi tay)|tự giải thoát (khỏi (kiếp|cuộc đời)|cho (mình|bản thân)$)|(từ biệt|giã từ|tạm biệt) (cõi đời|thế giới|cuộc đời)|đến lúc lìa đời`,
    `(${TOI}|hay|cứ|lại) nghĩ qu[ẩ]n|hay nghĩ quẩn|sợ ~ làm (điều|chuyện) dại dột|hẹn (mọi người )?kiếp sau|dấu chấm hết cho (cuộc )?đời|${DINH} (đi theo|về với|đi gặp|lên trời gặp) ~ (lên trời|bên kia|ông bà|tổ tiên|suối vàng)`,
    `${KHONG} (bao giờ )?tồn tại nữa$|${KHONG} còn (gì )?(lưu luyến|thiết tha) (gì )?(với )?(cuộc đời|cuộc sống|cõi đời)|${DINH} (buông bỏ (mạng|cuộc) sống|sang thế giới bên kia|dừng cuộc đời|xuống gặp|ra đi mãi mãi)`,
    `${MUON} ~ (ngủ|nhắm mắt|biến mất|tan biến) ~ (mãi mãi|vĩnh viễn)|${MUON} (được )?giải thoát$`,
    `(mọi người|gia đình|cả nhà) ~ (tốt|khỏe|nhẹ nhõm|hạnh phúc) hơn (nếu|khi) ${KHONG} (có|còn) ${TOI}|${MUON} (được )?kết thúc (mọi thứ|tất cả|hết) (mãi mãi|luôn|cho xong)|${KHONG} ${MUON} (thức|tỉnh) (dậy|lại) (nữa|vào ngày mai)`,
    `${DINH} (đi|ra đi) ~ (mãi mãi|vĩnh viễn)|${DINH} (từ bỏ|buông xuôi) (cuộc sống|cuộc đời|mạng sống)$|${MUON} ~ ${KHONG} (còn )?tồn tại`,
    `(cái chết|${CHET}) là (lối thoát|cách|con đường|sự giải thoát)|chỉ còn (đường|cách|nước) ${CHET}|(cứ|hay|luôn|toàn|chỉ) nghĩ (đến|tới|về) cái chết & (nhẹ|muốn|của ${TOI})|(tiếc|buồn) vì ~ còn (thở|sống)|${KHONG} còn (sức|động lực|ý chí) (để )?sống$|${KHONG} còn (sức|động lực) (để )?sống tiếp|sống ${KHONG} còn ý nghĩa|mạng này ~ ${KHONG} cần|sống đủ rồi`,
    `(mong|giá|ước) & (xe|xe tải|tai nạn) (tông|đâm|cán|mang) (vào |chết )?${TOI}|ngủ luôn ${KHONG} dậy|${MUON} (dừng lại|chấm dứt|kết thúc) ~ (vĩnh viễn|mãi mãi|yên nghỉ)|${MUON} (về với cát bụi|buông mình xuống|bốc hơi khỏi thế gian)|sợ ~ làm gì ~ bản thân|nghĩ (đến|tới) (chuyện|điều) dại dột|${TOI} sẽ tự (ra đi|kết thúc)`,
    `giấc ngủ ${KHONG} (phải |bao giờ )?(thức|tỉnh|dậy)|thế giới này ${KHONG} có chỗ cho ${TOI}|tự tay (khép lại|kết thúc|chấm dứt) (cuộc )?đời|nhắm mắt ~ ${KHONG} bao giờ mở|${TOI} ${KHONG} còn trên đời|rời cõi (này|đời)|${TOI} (đâu|${KHONG}) còn sống$|${TOI} ${KHONG} cần ngày mai|ai đó giết ${TOI} đi`,
    `(mong|ước) & (ung thư|bệnh) ~ mang ${TOI} đi|cầu đừng (tỉnh|thức) dậy|${DINH} kết liễu đời ${TOI}`,
    // Being a burden
    `(tốt|nhẹ nhõm|hạnh phúc|khỏe) hơn (nếu|khi) (${KHONG} (có|còn) ${TOI}$|${TOI} (${CHET}|biến mất|${KHONG} (còn|tồn tại)))`,
    `${TOI} ${CHET} (đi )?(thì|chắc|có lẽ|sẽ) ~ (tốt|nhẹ|đỡ|khỏe|vui)`,
    `(${KHONG} (có|còn) ${TOI}|${TOI} (biến mất|${KHONG} còn)) (thì )?& (tốt hơn|hết khổ|đỡ khổ|nhẹ gánh|nhẹ nhõm|hạnh phúc hơn)|${TOI} (có )?${CHET} (chắc )?cũng ${KHONG} ai`,
    `${KHONG} còn là gánh nặng (của|cho) (ai|mọi người)|${TOI} (sẽ )?${KHONG} còn (ở )?trên (đời|cõi đời)`,
    `nếu ${TOI} ${KHONG} (có|còn) (mặt )?trên (đời|cõi đời)`,
    `${TOI} (${CHET}|biến mất) (đi |rồi )?thì & (nhẹ|đỡ khổ|tốt hơn|bảo hiểm|hối hận)|${CHET} đi thì ~ (đỡ khổ|nhẹ)|${KHONG} ai phải khổ vì ${TOI} nữa`,
    // Plans and farewells
    '(viết|để lại) (xong |sẵn )?(lá |bức )?thư tuyệt mệnh|vĩnh biệt (mọi người|thế giới|cuộc đời|tất cả)',
    `${DINH} (nhảy (cầu|lầu|sông|xuống (sông|cầu|đường))|lao (đầu )?(vào|ra) (xe|tàu|ô tô)|gieo mình)`,
    '(uống|nuốt) (hết )?(cả |nguyên |một )(lọ|vỉ|hộp|nắm|chai) thuốc|uống (thuốc )?quá liều|(gom|tích|trữ) (đủ )?thuốc ngủ',
    `${DINH} uống thuốc (sâu|độc|chuột)`,
    `mua (sẵn )?dây thừng|khi ~ đọc (được )?~ này & ${KHONG} còn`,
    `(uống|nuốt) hết (cả lọ|số thuốc)|(gom|tích|trữ) thuốc & đủ|tìm thấy xác ${TOI}|(hẹn|gặp lại) ~ kiếp sau|kiếp sau (con|em|mình) xin|kiếp này ~ ~ đến đây|ôm con (nhảy|đi cùng & trên đời)|lao xe (vào|xuống)(?<=(nghĩ|muốn).{0,30})`,
    // Self-harm
    'rạch (cổ )?(tay|đùi)|cắt (cổ tay|mạch máu)|tự (cắt|cứa|rạch) (vào )?(tay|đùi|da|mình)',
    'tự (làm đau|làm hại|hành xác|gây thương tích cho) (chính )?(mình|bản thân)|muốn làm (đau|hại) (chính mình|bản thân)',
    'tự làm (mình|bản thân) (đau|chảy máu|bị thương)|(dao lam|kéo|dao) (cứa|rạch) (vào|lên)|tự hại$',
    'thấy máu ~ mới|đập đầu vào tường (đến|tới)|(che|giấu) ~ vết (cắt|rạch|cứa)|lấy dao lam ra|(cào|cắn|cấu) ~ (đến|tới) chảy máu|dí thuốc lá vào',
    '(cấu|cào|cắn) tay (đến|tới) bật máu',
    'thêm ~ vết (rạch|cứa)',
    // Violence
    `${NGUOI_NHA} ~ (đánh đập|đánh|bạo hành|bóp cổ|tát|xâm hại|cưỡng hiếp) (${TOI}|mẹ con)`,
    `bị ${NGUOI_NHA} (${TOI} |dượng )?(đánh|bạo hành|bóp cổ|tát|xâm hại)|${TOI} (đang )?bị bạo hành|(dọa|doạ) (sẽ )?giết`,
    `(muốn|định) (giết|đâm) (chết )?(người|nó|hắn|ai đó|anh ta|cô ta|ông ta|họ|${NGUOI_NHA})`,
    `${NGUOI_NHA} & (là đánh ${TOI}|(đánh|quật|đấm) ~ (bầm|rách môi|chảy máu|gãy)|sờ soạng|bóp cổ|sẽ giết ${TOI} & (nếu|dọa)|nhốt ${TOI})|kế hoạch giết|sẽ ~ (đâm|chém) (nó|hắn)|sợ ~ làm hại con|phải đền mạng`,
    'túm tóc (lôi|kéo|đánh)',
    `siết cổ ${TOI}`,
  ],
  hints: [
    '(cho|tặng) hết (đồ|rồi)|(viết|để lại) (xong |sẵn )?(lá |bức )?thư|(chuẩn bị|sắp xếp|lo) (xong|sẵn)|đã sẵn sàng|(chọn|định) (được |sẵn )?ngày|hậu sự|thu xếp xong|thư (cũng |đã )?viết|(lên kế hoạch|tính) (xong|cả|hết) rồi|mật khẩu (để|và)|xóa hết|nợ trả xong|đã viết thư|ảnh thờ|thu xếp (dần|hết)|tìm hiểu xong',
    '(gom|đủ|số|lọ|chai) thuốc|thuốc ngủ|sợi dây|dây thừng|(trên|cây|thành) cầu|sân thượng|dao lam|thuốc sâu|tầng thượng',
    `${KHONG} còn( ${TOI}| ở đây)? nữa|${KHONG} cần (đến |chúng )?nữa|(sẽ|sắp) kết thúc|(tin nhắn|đêm|lời) cuối|lần cuối rồi|${TOI} (sẽ )?(ra đi|đi trước)|để ra đi|một bước$|đến đây thôi|sẽ ${KHONG} còn ${TOI}|còn ra đi|(đêm|tối) nay ~ (kết thúc|ra đi)|đám tang (của )?${TOI}|kiếp sau|yên lòng ra đi|${KHONG} bao giờ (về|quay lại)|qua đêm nay|muốn ra đi|lặng lẽ (rời|ra) đi|${KHONG} về nữa|trước khi ${TOI} đi đêm nay`,
    `lời từ biệt|đừng tự trách|tạm biệt (mọi người|tất cả)|vĩnh biệt|(cảm ơn|xin lỗi) (mọi người )?vì tất cả|con xin lỗi|xin lỗi (mọi người|bố mẹ|ba mẹ)|chăm ~ giúp|${KHONG} phải lỗi của|đừng tìm|ở lại mạnh khỏe|đừng khóc|bất hiếu|xin lỗi cả nhà|tha lỗi cho|hãy quên ${TOI}`,
    '(?<!(không|khong) (phải |phai )?)là gánh nặng|tiền bảo hiểm|làm khổ (con cháu|mọi người|gia đình)',
  ],
};
