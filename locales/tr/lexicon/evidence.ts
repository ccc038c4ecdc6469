import type { HintPatterns, WeightedPatterns } from "@/types/lexicon";

const MIND_READING = `
  @unminding, @me ~ @scheming, @scheming @me, arkamdan ~1 konuş*|gül*, acıdığı_için|nezaketen|bilerek|kasten|mahsus|inadına|bile_bile
  düşünüyor|düşünüyorlar|düşünecek*|düşünür|düşünürler|düşünüyordur|düşünmüştür|sanıyor|sanıyorlar|sanacak*|sanır|sanırlar|zannediyor|zannediyorlar
  bana karşı $, @me ~ pişman >!@firstPerson, benden ~1 nefret, beni ~2 sev*mez|sev*meyecek
`;

const PREDICTION =
  "@future, asla|hiçbir_zaman|hiç ~ @future|@aorist, ya ~6 @conditional, sonsuza kadar|dek, ömür|ömrüm boyu*";

const BLAME = `
  benim ~1 suçum*|hatam*|kabahatim*|yüzümden, suç|hata|kabahat bende|benim, suçlu benim, suçluyum, kendimi suçlu*yorum, @spoiled, keşke ~6 *saydım|*seydim
`;

const SHOULD =
  "@should, gerekirdi|gerekiyordu|lazımdı|zorundayım, olmam gerek*|lazım";

const LABEL = `
  @labelled, @label bir? @labelled|biri|insan|teki, kendimi ~2 @label, @label $, işe yaramaz*|yaramıyorum, yeterince ~2 değil*, *ın|*in|*un teki
`;

export const thoughts: WeightedPatterns = {
  sure: `
    ${MIND_READING}, ${BLAME}, ${SHOULD}, ${LABEL}, asla|hiçbir_zaman|hiç ~ @future|@aorist, ya ~6 @conditional
    // Verdicts.
    @poor, adil|normal|doğru|mümkün|layık değil*, hak etmiyor*|ediyorum|etmedim|ettim, beceremiyor*|beceremem|beceremedim_yine
    hiçbir şey*|iş* ~2 @present, anlamı|faydası|değeri|şansım|geleceğim|yeteneğim|kimsem|çıkış*|umudum|saygısı|hakkı yok, ne anlamı var
    kendimden|hayatımdan nefret, bende ~2 sorun|terslik|problem, sorun bende, hayatım ~1 bitti|mahvoldu|kaydı|berbat, mahvoldum|bittim, her şey ~1 bitti|mahvoldu|ters|kötü
    benden ~1 iyi*|başarılı*|zeki*|güzel*|akıllı*, baş edemiyor*, başa çıkamıyor*, dayanamıyorum, yük ol*, geride kal*, hep benim başıma @present?, bana göre değil, sıradaki ben*, sıra bende|bana, hiçbir şey* ~1 başarama*|becereme*|yapama*|edeme*, hep ben|beni|bana $
    // Guesses and wishes.
    @guess, @guessed, @wished, *maktan|*mekten|*ğından|*ğinden|*ğımdan|*ğimden @degree? @fearing
  `,
  likely: `
    @future, @aorist, @label, @declining, *amıyorum|*emiyorum, değilim, asla|hiçbir_zaman, kimse* ~ @present, herkes ~ @present, hep|sürekli ~2 yanlış|hata|böyle|aynı
    lazım|gerekiyor|gerek, istemiyorum|bilmiyorum|anlamıyorum, nefret ediyorum, yalnız kal*, beni ~1 kullandı*|kandırdı*|sattı*, ihanet
  `,
  faint:
    "hep|sürekli|her_zaman|herkes*|kimse*|hiçbir|hiç|artık|zaten|hayatım|değil|yok|zor|fazla|@conditional, her şey*",
};

export const events: WeightedPatterns = {
  sure: `
    yarın|haftaya|@weekday|bu_akşam|hafta_sonu|gelecek_@timeUnit|önümüzdeki ~4 @scheduled|var, @occasion @scheduled
    her @timeUnit ~4 @routine
  `,
  likely:
    "@past, @when, @converb, @feeling değilim, @number @timeUnit, her|bütün|tüm @timeUnit, @occasion var, hep|her_zaman|genelde ~2 @routine, uyuyamıyorum|ulaşamıyorum",
  faint:
    "@routine, @number, @occasion, @weekday, yarın|evde|işte|okulda|ofiste|yolda|markette|otobüste|genelde|bazen",
};

export const hunches =
  "*yorum|*yorlar, @me|bizi|bize ~ @present, değil*|yok|var, ^ ben|bu|o|yine|hep";

export const questions = `
  ^ neden|niye|niçin|acaba, neden|niye >hep|ben|beni|bana|böyle|kimse|herkes|bu, ya ~6 @conditional, mı|mi|mu|mü|mıyım|miyim|muyum|müyüm $
  ne yapacağım|yapsam|olacak|olur|yaparım, nasıl ~2 @future|@aorist|*bildi*|*bilir*, neyim var|eksik|yanlış, kim ~2 @future|@aorist|ister|sever
`;

export const hints: HintPatterns = {
  kinds: {
    mindReading: MIND_READING,
    prediction: PREDICTION,
    absolute:
      "hep|asla|hiç|hiçbir|sürekli|daima|herkes*|kimse*, her zaman|şey*|seferinde",
    label: LABEL,
    blame: BLAME,
    should: SHOULD,
  },
  guesses: `${MIND_READING}, @guess, @guessed, gibi geliyor|geldi|görün*, hissediyorum|hissettim|sanıyorum|düşünüyorum|olmalı|olabilir`,
  harm: `
    beni|bizi|çocuğ*|çocuk*|oğlumu|kızımı ~2 dövd*|dövüyor*|döver*|dövec*|itti|itiyor|boğd*|boğma*|tokatla*|tekmele*|yumrukla*|hırpala*|kilitl*|zorladı|zorluyor|öldürme*
    bana|bize|çocuğ*|çocuk*|yüzüme|kafama ~2 vurd*|vuruyor*|vurur*|vurac*|saldır*|fırlat*|el_kaldır*|zorla, dövdü|dövüyor|vurdu|vuruyor beni|bana
    tokat|yumruk|tekme at*, dayak*|dövüldüm|tecavüz*|taciz*|istismar*|darp, tehdit et*|ed*, şiddet gör*|uygul*, aile içi şiddet
    boğazımı|boğazıma sık*|sarıl*, saçımdan|saçımı|kolumdan ~1 çek*|sürükle*|tut*, ilişkiye|sekse ~1 zorl*, zorla ~1 dokun*|öp*|ilişki*|birlikte
    beni öldürece* ~1 söyl*, seni öldürürüm|öldüreceğim|gebertirim, can güvenliğim*
  `,
  notHarm:
    "iş|işler|ders*|sınav*|durum|hayat|proje|süreç beni ~2 zorladı|zorluyor, yüzüme vur*, sıcak|sorumluluk*|düşünce* beni ~1 boğ*",
};
