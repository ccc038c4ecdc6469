import type { Classes, FeelingPatterns } from "@/types/lexicon";

// Words such as "yalnız" name a feeling only before "hissetmek".
function onlyFelt(words: string): string {
  return `${words} >@thenFelt`;
}

// Chips are nouns. A negative ending on a stem denies the feeling.
const names = {
  Kaygı: "kaygı*|anksiyete*",
  Endişe: "endişe*|tedirgin*|telaşlan*|evhamlan*",
  Gerginlik: "gergin*|gerildi*|geriliyor*|geriyor|gerdi",
  Huzursuzluk: "huzursuz*|içim_daral*|içim_sıkıl*",
  Korku: "kork*|ürkt*|dehşet*|ödüm_kop*|ödüm_patl*",
  Panik: "panik*|paniğe_kapıl*",
  Stres: "stres*",
  Bunalmışlık: "bunal*|daraldım",
  Üzüntü:
    "üzgün*|üzül*|üzüntü*|üzdü|üzüyor|moralim_bozuk*|moralim_bozuldu|moralim_@degree_bozuk*|moralim_@degree_bozuldu|canım_sıkkın|canım_sıkıldı|canım_@degree_sıkıldı",
  Hüzün: "hüzün*|hüzn*|içim_burkul*",
  Mutsuzluk: `mutsuz*, ${onlyFelt("kötü|berbat")}`,
  Çökkünlük: "çökkün*|depresif*|depresyonda*|çöktüm",
  Keder: "keder*|kahrol*|yıkıldım|yastayım|içim_acı*",
  Kırgınlık:
    "kırgın*|kırıldım|kırılıyorum|kırılmış*|incin*|incitti|alındım|gücen*|kalbim_kırıl*|kalbim_kırık|kalbimi_kırdı|zoruma_gi*|ağrıma_gi*",
  "Hayal kırıklığı": "hayal_kırıklığı*|hüsran*",
  Umutsuzluk: "umutsuz*|ümitsiz*|karamsar*",
  Çaresizlik: "çaresiz*|aciz*",
  Sıkışmışlık: onlyFelt("sıkışmış|kapana_kısılmış|köşeye_sıkışmış"),
  Yalnızlık: `yalnızlık*|yalnızım|yapayalnız*, ${onlyFelt("yalnız|kimsesiz")}`,
  Dışlanmışlık: `dışlanmışlık, ${onlyFelt("dışlanmış|görünmez")}`,
  Reddedilmişlik: onlyFelt("reddedilmiş|istenmeyen|terk_edilmiş"),
  Değersizlik: `değersizlik*, ${onlyFelt("değersiz")}`,
  Yetersizlik: `yetersizlik*, ${onlyFelt("yetersiz")}`,
  Boşluk: `boşluk_hiss*|içim_bomboş, ${onlyFelt("boş|bomboş|boşlukta")}`,
  Hissizlik: "hissiz*|donup_kaldım",
  Öfke: "öfke*|sinirlen*|sinirli*|sinirden|sinirim_bozul*|sinirlerim_bozul*|çıldırdım|delirdim|deliye_döndüm|tepem_attı|küplere_bindim",
  Kızgınlık: "kızgın*|kızdım|kızıyorum|kızmıştım|kızdırdı|kızdırıyor",
  Rahatsızlık:
    "sinir_ol*|sinir_ed*|sinir_etti|gıcık_ol*|rahatsız_oldum|rahatsız_oluyorum",
  Bıkkınlık: "bıktım|bıkkın*|usandım|bezgin*|bezdim",
  İçerleme: "içerle*",
  Nefret: "nefret >hiss*|duy*|dolu*",
  Tiksinti: "tiksin*|iğrendi*|iğreniyor*",
  Kıskançlık: "kıskan*",
  İmrenme: "imren*|haset*",
  Utanç: "utan*|yerin_dibine_gir*|yerin_dibine_geç*",
  Mahcubiyet: "mahcu*",
  Aşağılanmışlık: `küçük_düştüm|gururum_kırıldı, ${onlyFelt("aşağılanmış|küçük_düşmüş|ezilmiş")}`,
  Suçluluk: `suçluluk*|vicdan_azabı*|vicdanım_sızl*, ${onlyFelt("suçlu")}`,
  Pişmanlık: "pişman*",
  Güvensizlik: `güvensizlik*, ${onlyFelt("güvensiz|özgüvensiz")}`,
  Kırılganlık: onlyFelt("kırılgan|savunmasız"),
  "Kafa karışıklığı": "kafam_karış*|kafam_@degree_karış*|kafam_karmakarışık",
  Şaşkınlık: "şaşkın*|şaşırdı*|şoktayım|şok_ol*|şoke_ol*|afalladı*",
  Yorgunluk: "yorgun*|yoruldu*|bitkin*",
  Tükenmişlik: "tükenmiş*|tükendim",
  "Can sıkıntısı": "sıkıldım|sıkılıyorum|canım_sıkılıyor",
  Özlem: "özlem|özledim|özlüyorum",
  Rahatlama: "rahatla*|ferahla*|içim_rahat*",
  Sakinlik: `sakinleş*|sakinim|huzurlu*, ${onlyFelt("sakin|huzur")}`,
  Umut: "umutlu*|umutlan*|ümitli*",
  Mutluluk: "mutlu*|sevindi*|sevinç*|seviniyor*",
  Heyecan: "heyecan*",
  Minnet: "minnet*|şükran",
  Gurur: "gururlu*|gururlan*|gurur_duy*",
  Özgüven: onlyFelt("özgüvenli|kendinden_emin"),
  Kabullenme: "kabullendim|kabulleniyorum",
};

export const feelingWords: Classes = {
  feel: "hissettim|hissediyorum|hissediyordum|hissederim|hissetmeye|hissi|hissine|hissettirdi|hissettiriyor|duydum|duyuyorum|yaşadım|yaşıyorum",
  // "Yalnız ve çaresiz hissettim": the verb may come after a second word.
  thenFelt: `
    @degree? @feel
    ve? @degree? @feeling @feel
    @feeling ve @feeling @feel
  `,
  feeling:
    "kork*|kaygı*|endişe*|üz*|utan*|öfke*|sinir*|kızgın*|gergin*|yalnız|suçlu|çaresiz|değersiz|yetersiz|mutsuz|umutsuz|kırgın|yorgun|dışlanmış|panik*",
  fearing:
    "korkuyorum|korktum|korkuyordum|endişe*|kaygılan*|kaygılıyım|panik*|ödüm",
  stateOfMine: `
    üzgünüm|kızgınım|gerginim|kırgınım|yorgunum|pişmanım|mutsuzum|umutsuzum|huzursuzum|çaresizim|yalnızım|tedirginim|şaşkınım|bitkinim|sakinim
    kaygılıyım|endişeliyim|öfkeliyim|sinirliyim|stresliyim|mutluyum|heyecanlıyım|şoktayım|içindeyim|moralim_bozuk|moralim_@degree_bozuk
  `,
  firstPerson:
    "@pastFirst, @stateOfMine, *yorum|*yoruz|*yom|*yım|*yim|*yum|*mışım|*mişim|*muşum",
  thirdPerson: "@pastThird, *yor|*yorlar|*yorsun",
  // Verbs whose subject is the cause, not the one who feels.
  causes: `
    üzdü|üzüyor|korkuttu|korkutuyor|sinirlendirdi|sinirlendiriyor|kızdırdı|kızdırıyor|öfkelendir*|endişelendir*|kaygılandır*|utandırdı|incitti|gerdi|geriyor|bunalt*
    sinir_ediyor|sinir_etti|hissettirdi|hissettiriyor
  `,
};

export const feelings: FeelingPatterns = {
  names,
  except: `
    // Foreseen, wished for, done to others, or look-alikes.
    korkunç*|korkak*|korkağ*|korkarım|korkutucu|korkuluk*|utanmaz*|utangaç*|utanç_verici|utandırıcı|üzücü|umutsuz_vaka*|korku_film*|rahatlatıcı|kaygısız*|mutlu_yıllar
    @future, @should, @conditional, kork*ma|üzülme|endişelenme, mutlu|pişman|mahcup @future|olmak|olamam|olmayı|olamıyorum|et*|ed*
    korkuttum|utandırdım|sinirlendirdim|endişelendirdim, kırıklığına uğrat*m, bir hayal kırıklığıyım, stresli|gergin|mutlu|sinirli bir
    onu|onları|annemi|babamı|eşimi|herkesi @degree? @causes
  `,
  self: `
    ben|biz|kendimi|içim|içimde|içimi|bende, @firstPerson, <!onu|onları @causes
    moralim|canım|içim|kalbim|kalbimi|kafam|sinirim|sinirlerim|ödüm|tepem|gururum|vicdanım|zoruma|ağrıma @degree? @thirdPerson|bozuk|sıkkın
    içimi|beni ~2 kapladı|sardı|bastı, kaygım|korkum|endişem|öfkem|stresim|anksiyetem @degree? @thirdPerson?
  `,
  others:
    "@person >!yüzünden|için|ile|hakkında, o >!kadar|an|anda|gün|yüzden|zaman|sırada, onlar|sen|herkes|kendini, beni ~2 pişman, bana @degree? kızgın|kırgın|sinirli|öfkeli, @thirdPerson",
  carriers: `
    @feel, @degree, @when, ve|ama|de|da|bir|hem|ki|bu|buna|bundan|bu_durum|bu_duruma|bu_yüzden|beni|kendime|şimdi|şu_an|o_an|o_anda|sonra|yine|hala|artık|birden|açıkçası|bütün_gün
    oldum|oluyorum|ettim|ediyorum|başladım|kapıldım|düştüm|uğradım|yaptım|girdim|geçirdim|atak|içinde|içindeyim|doluyum|çekiyorum|çektim|duygusu|var|vardı
  `,
};
