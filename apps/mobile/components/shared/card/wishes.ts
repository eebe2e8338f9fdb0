import type { CardDesign, Lang } from '@errand/core';

/**
 * Model-written wishes. They stay out of the message catalogues, because the receiver's language
 * need not be the app's.
 */
export const WISHES: Record<CardDesign, Record<Lang, string[]>> = {
  birthday: {
    vi: [
      'Chúc mừng sinh nhật! Tuổi mới thật nhiều niềm vui và sức khoẻ.',
      'Chúc mừng sinh nhật mẹ!\nCon thương mẹ nhiều.',
      'Thêm một tuổi, thêm thật nhiều điều ước thành sự thật nhé!',
    ],
    en: [
      'Happy birthday! Here’s to your best year yet.',
      'Happy birthday, Mum!\nI love you so much.',
      'Make a big wish. You deserve all of it.',
    ],
  },
  thanks: {
    vi: [
      'Cảm ơn bạn đã luôn ở bên mình.',
      'Một món quà nhỏ thay lời cảm ơn chân thành.',
      'Em cảm ơn thầy cô đã tận tình dìu dắt.',
    ],
    en: [
      'Thank you for always being there.',
      'A small gift for a big kindness.',
      'I couldn’t have done it without you.',
    ],
  },
  love: {
    vi: [
      'Có em, ngày nào cũng là ngày đẹp.',
      'Chẳng cần dịp gì, chỉ là nhớ anh thôi.',
      'Thương nhiều hơn hôm qua, ít hơn ngày mai.',
    ],
    en: [
      'Every day is better with you in it.',
      'No occasion. I just missed you.',
      'More than yesterday, less than tomorrow.',
    ],
  },
  congratulations: {
    vi: [
      'Chúc mừng bạn! Thành quả này thật xứng đáng.',
      'Khai trương hồng phát, vạn sự hanh thông!',
      'Chúc hai bạn trăm năm hạnh phúc!',
    ],
    en: [
      'Congratulations! You earned every bit of this.',
      'So proud of you. On to the next adventure!',
      'Wishing you both a lifetime of happiness.',
    ],
  },
  tet: {
    vi: [
      'Chúc mừng năm mới!\nAn khang thịnh vượng, vạn sự như ý.',
      'Kính chúc ông bà sống lâu trăm tuổi, vui cùng con cháu.',
      'Xuân sang, chúc cả nhà bình an và sum vầy.',
    ],
    en: [
      'Happy Lunar New Year!\nHealth, peace and prosperity to you.',
      'May the new year bring all that you wish for.',
      'Wishing your family a warm and joyful Tết.',
    ],
  },
  plain: {
    vi: [
      'Thấy món này là nghĩ ngay đến bạn.',
      'Mong bạn mau khoẻ lại nhé.',
      'Chúc bạn một ngày thật dễ thương.',
    ],
    en: [
      'I saw this and thought of you.',
      'Get well soon. I’m thinking of you.',
      'A little something to brighten your day.',
    ],
  },
};
