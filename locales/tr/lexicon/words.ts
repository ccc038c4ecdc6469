import type { Classes } from "@/types/lexicon";

// Gives every stem every ending.
export function inflect(stems: string, endings: string): string {
  return stems
    .split("|")
    .flatMap((stem) => endings.split("|").map((ending) => stem + ending))
    .join("|");
}

// The past has "t" only after a voiceless consonant, which keeps out "toplantı" and "kötü".
const LONG_PAST = inflect("*d|*pt|*kt|*şt|*tt|*çt|*ct|*st", "ı|i|u|ü");
// A wildcard needs two letters before the ending, which these stems lack.
const PAST = `${LONG_PAST}|etti|attı|itti|içti|açtı|uçtu|öptü|astı|aktı|ettiler|attılar`;
const NOT_PAST = `
  -kendi|kendim|şimdi|kedi|kedim|yardım|adım|tadı|derdim|derdi|umudum|umudu|ciddi|maddi|kredi|komedi|kağıdı|kaydı|vücudum|vücudu
  -testi|üstü|üstüm|dostu|dostum|vakti|vaktim|yurdu|tehdidi|ödü|ödüm|evladım|soyadı|efendim|plastik|pratik|lastik
`;

/** The small words of Turkish, and its verb forms. */
export const grammarWords: Classes = {
  pastFirst: `${inflect(PAST, "m|k")}, ${NOT_PAST}`,
  pastThird: `${PAST}|*dılar|*diler|*dular|*düler|*tılar|*tiler|*tular|*tüler|*mış|*miş|*muş|*müş|*mışlar|*mişler|*muşlar, ${NOT_PAST}, -geçmiş|yetmiş|altmış|gümüş`,
  past: "@pastFirst, @pastThird, *mışım|*mişim|*muşum|*müşüm",
  present:
    "*yor|*yorum|*yorsun|*yoruz|*yorsunuz|*yorlar|*yom|*ıyo|*iyo|*uyo|*üyo",
  future: `
    ${inflect("*aca", "k|ğım|ksın|ğız|klar")}|${inflect("*ece", "k|ğim|ksin|ğiz|kler")}|*cam|*cem|*ıcak|*icek|*ucak
    -yiyecek|içecek|çekecek|hocam|kocam|amcam|gecem|oyuncak|salıncak|ancak
  `,
  // The plain aorist looks like a noun, so only its clear forms and common verbs are listed.
  aorist: `
    *maz|*mez|*mazlar|*mezler|*amam|*emem|*bilir|*bilirim|*bilirler|*ırım|*irim|*urum|*ürüm|*erim|*arım|*ırlar|*irler|*urlar|*ürler
    olur|olmam|eder|ederler|sanır|düşünür|kovar|kovarlar|güler|gülerler|kızar|bırakır|gider|kalır|biter|anlarlar|yapmam
    -tamam|namaz|müdürüm|amirim|partnerim|*lerim|*larım|durum|oturum|kurum|yerim|indirim|bildirim|yatırım|kaldırım|sanırım|kararım|değerim|fikirler|şehirler|sinirim|*yorum
  `,
  should:
    "*malıyım|*meliyim|*malı|*meli|*malıydı*|*meliydi*|*malılar|*meliler|*malıyız|*meliyiz|*malısın|*melisin",
  guessed:
    "*yordur|*mıştır|*miştir|*muştur|*müştür|*yorlardır|*lardır|*lerdir|değildir, -yıllardır|aylardır|günlerdir|haftalardır|saatlerdir",
  negative: `
    *mıyo*|*miyo*|*muyo*|*müyo*|*madı*|*medi*|*mayaca*|*meyece*|*mamış*|*memiş*|*mamalı*|*memeli*
    *maz|*mez|*mazlar|*mezler|*mazsa*|*mezse*|*mazdı*|*mezdi*|*amam|*emem|*mıycam|*micem|olmam|etmem|istemem|sevmem|yapmam
    -tamam|namaz|komedi*
  `,
  finite: `
    @past, @present, @future, @aorist, @should, @guessed, @labelled, @stateOfMine
    değil|değilim|değiliz|değilsin|değiller|var|yok|yokum|lazım|gerek|suçum|hatam|haksızlık|imkansız|anlamsız|mı|mi|mu|mü|mıyım|miyim|muyum|müyüm
  `,
  // Any word that can open a clause. The others lean on the verb before them.
  opening: `
    *
    -diye|ki|mı|mi|mu|mü|mıyım|miyim|muyum|müyüm|gibi|gibiyim|kadar|zaman|için|olan|olacak|olur|olmalı|oldu|oldum|olursa|bile|de|da
    -lazım|gerek*|değil*|hisse*|biri|biriyim|durumda*|halde|sanıyor*|sandı*|sanacak*
  `,
  converb:
    "*ınca|*ince|*unca|*ünce|*rken|*yken|*ğında|*ğinde|*ğunda|*ğünde|*ğımda|*ğimde|*ğumda|*ğümde, -düşünce|erken|önce|eğlence|yeterince|boyunca",
  conditional:
    "*rsa|*rse|*rsam|*rsem|*zsa|*zsem|*ysa|*yse|*ysam|*ysem|*şsa|*şse|*larsa|*lerse, -borsa|kursa|derse|oysa|neyse|neredeyse|nerdeyse",
  wished: "*saydı|*seydi|*saydım|*seydim|*saydık|*seydik",
  // What is thought or said, in the form that a later verb reports.
  reported: "*ğını|*ğini|*ğunu|*ğünü|*ğımı|*ğimi|*ğumu|*ğümü|*larını|*lerini",
  degree: `
    çok|aşırı|biraz|fazla|fazlasıyla|gerçekten|cidden|oldukça|epey|bayağı|baya|iyice|acayip|inanılmaz|son_derece|o_kadar|öyle|resmen|tam|tamamen|daha|en
    büyük|yoğun|derin|fena|müthiş
  `,
  person: `
    patron|patronum|müdür|müdürüm|yöneticim|yönetici|şefim|amirim|müşteri|hoca|hocam|öğretmen|öğretmenim|doktor|doktorum|ekip|ekibim
    arkadaşım|arkadaşlarım|arkadaşlar|dostum|komşu|komşum|ev_sahibi|ev_sahibim|eşim|kocam|karım|sevgilim|nişanlım|partnerim
    annem|babam|ailem|annemler|ablam|abim|ağabeyim|kardeşim|oğlum|kızım|çocuğum|çocuklar|çocuklarım|çocuk|bebeğim|kayınvalidem|kaynanam
    teyzem|halam|amcam|dayım|kuzenim|dedem|anneannem|babaannem|adam|kadın|şoför|kedim|köpeğim|insanlar|diğerleri|başkaları|millet
  `,
  me: "beni|bana|benden|benimle|benle|hakkımda",
  when: "dün|bugün|bu_sabah|bu_akşam|bu_gece|geçen|geçenlerde|az_önce|demin|hafta_sonu|sabah|akşam|gece|öğlen",
  weekday: "pazartesi|salı|çarşamba|perşembe|cuma|cumartesi|pazar",
  timeUnit:
    "dakika*|saat*|gün|gündür|günü|hafta*|ay|aydır|yıl*|sene*|sabah|akşam|gece",
  number:
    "0*|1*|2*|3*|4*|5*|6*|7*|8*|9*|iki|üç|dört|beş|altı|sekiz|dokuz|on|yirmi|birkaç",
  occasion:
    "sınav*|toplantı*|mülakat*|görüşme|görüşmem|görüşmesi*|sunum*|randevu*|düğün*|parti*|ders*|ameliyat*",
  // Things done as a habit or by a timetable, which an onlooker could see.
  routine:
    "gidiyor*|geliyor*|kalkıyor*|çalışıyor*|oturuyor*|yaşıyor*|içiyor*|biniyor*|arıyor*|bekliyor*|başlıyor*|taşınıyor*|uyanıyor*|yürüyor*|okuyor*|izliyor*|ağlıyor*",
  scheduled:
    "gelecek*|gidece*|başlayaca*|yapaca*|taşınaca*|girece*|buluşaca*|dönece*|açıklanaca*|yapılaca*|görüşece*",
};

const LABELS = `
  aptal|salak|ahmak|gerizekalı|zekalı|beceriksiz|başarısız|yetersiz|değersiz|yeteneksiz|çirkin|şişman|tembel|zayıf|güçsüz|sıkıcı|bencil|ezik|zavallı|korkak
  kötü|berbat|rezil|iğrenç|itici|tuhaf|garip|sorumsuz|iradesiz|nankör|önemsiz|gereksiz|sahtekar|fazlalık|kusurlu|sorunlu|dikkatsiz|sevimsiz
  saygısız|düşüncesiz|yalancı|vicdansız|ikiyüzlü|şanssız|anormal|yaramaz|sakar|enayi|cahil|budala
`
  .trim()
  .replace(/\s+/g, "|");
const I_AM = "ım|im|um|üm|yım|yim|yum|yüm";

/** Words that pass a verdict. */
export const judgingWords: Classes = {
  label: `${LABELS}|yük|hiç_kimse`,
  // A label with "I am".
  labelled: `
    ${inflect(LABELS, I_AM)}|eziğim|korkağım|salağım|fazlalığım|yüküm|hiçim|tekiyim|biriyim|insanım|suçluyum|kırıklığıyım|vakayım
    @label bir @kin
    anneyim|babayım|evladım|eşiyim|ebeveynim|arkadaşıyım
  `,
  kin: "torunum|eşim|kocayım|arkadaşım|dostum|kardeşim|çalışanım|öğrenciyim|öğretmenim|sevgiliyim|kadınım|adamım|çocuğum",
  poor: "haksızlık|adaletsiz*|anlamsız|imkansız|saçma*|felaket|kabus|rezalet|saygısızlık|boşuna|boşa|nafile|umutsuz_vaka|dayanılmaz|kabul_edilemez|affedilmez",
  // Verbs of the mind, which nobody can observe in someone else.
  unminding: `
    sevmiyor|sevmiyorlar|sevmez|umursamıyor|umursamıyorlar|umursamaz|önemsemiyor|önemsemiyorlar|anlamıyor|anlamıyorlar|istemiyor|istemiyorlar|istemez
    güvenmiyor|güvenmiyorlar|inanmıyor|inanmıyorlar|dinlemiyor|dinlemiyorlar|beğenmiyor|beğenmiyorlar|hoşlanmıyor|hoşlanmıyorlar|takmıyor|takmıyorlar|düşünmüyor|düşünmüyorlar|sevmedi
    değer_vermiyor*|saygı_duymuyor*|saygı_göstermiyor*|ciddiye_almıyor*|takdir_etmiyor*|umurunda_değil*|umrunda_değil*|umurlarında_değil*|adam_yerine_koymuyor*
  `,
  scheming: `
    nefret_ediyor|nefret_ediyorlar|kullanıyor|kullanıyorlar|aldatıyor|kandırıyor*|yargılıyor*|küçümsüyor*|dışlıyor*|kaçıyor|kaçıyorlar|utanıyor|acıyor*|gülüyor*|suçluyor*
    sıkıldı*|sıkılıyor|bıktı|bıktılar|soğudu|kızgın|kızgındır|küs|küstü|dalga_geçiyor*|alay_ediyor*|görmezden_geliyor*|buluyor|buluyorlar|görüyor|görüyorlar|kurtulmak
  `,
  declining:
    "bitiyor|dağılıyor|çöküyor|batıyor*|mahvoluyor|kötüleşiyor|kötüye_gidiyor|akıp_gidiyor|kaybediyorum|harcıyorum|deliriyorum|yerimde_sayıyorum",
  guess:
    "galiba|herhalde|sanırım|belki|muhtemelen|kesin|kesinlikle|belli_ki|eminim|bence|demek_ki|anlaşılan|sanki|büyük_ihtimalle",
  spoiled:
    "mahvet*|mahved*|batır*|berbat_et*|berbat_ed*|rezil_ol*|rezil_et*|yüzüme_gözüme|hayal_kırıklığına_uğrattım|hayal_kırıklığına_uğratıyorum",
};
