import type { Signals } from "@/types/lexicon";

// Accents are ignored here, so "öldüm" and "ölüm" would also match "oldum" and "olumlu".
export const signals: Signals = {
  classes: {
    want: "istiyor*|istiyom|istedi*|isterdim|isterim|isteği*",
    unwilling: "istemiyor*|istemiyom|istemem|istemedim|gelmiyor",
    just: "artık|sadece|gerçekten|daha|fazla|hiç|bile|çok|ben|bir_daha|bazen|içimden",
    gone: "ölsem|ölseydim|ölürsem|olmasam|olmasaydım|gebersem|yok_olsam|kaybolsam|ölmüş_olsam*",
    pills: "hap|hapı|hapları*|ilaç|ilacı|ilaçları*",
    height:
      "köprüye|çatıya|köprüden|balkondan|çatıdan|camdan|pencereden|binadan|kattan|uçurumdan|yüksekten|raylara|trenin|metronun|arabanın",
  },
  crisisPhrases: `
    // Said outright.
    intihar*|özkıyım*, kendimi ~1 öldür*|gebert*|zehirle*|asaca*|asma*|assam|asarım|asıca*|vuraca*|vurma*|boğaca*|yakaca*, öldür* kendimi, canıma kıy*, kendime kıy*
    hayatıma|yaşamıma|her_şeye|herşeye ~1 son ver*, hayatımı|yaşamımı ~1 sonlandır*|bitirme*|bitirece*, kendi canımı al*, her_şeyi|herşeyi bitirmek|bitirmeyi|bitireceğim
    ölmek|ölmeyi|gebermek|ölebilmek @just? @want|düşün*|dili*|planl*, ölmek ~2 iyi*|kolay*|çare*|kurtuluş*|çözüm*, ölmeye karar|hazırım, ölmeliyim|ölmeliydim, ölmeyi hak, ölesim
    ölsem|ölseydim|gebersem|geberseydim, geberip git*, öleyim|gebereyim ~1 kurtul*|artık|daha, keşke ~2 ölmüş|ölebilsem, ölüp gitmek|gitsem|kurtul*, canımı al $, canımı alsa*|alsın
    kendime ~1 zarar ver*, kendimi ~1 kes*|yarala*|jiletle*|yakıyorum, bileğimi|bileklerimi|kollarımı|kolumu|bacaklarımı|damarlarımı ~1 kesme*|kesiyor*|kesece*|kessem|jiletle*|çiziyor*, bileklerimi|bileğimi|kollarımı|kolumu|bacaklarımı ~1 kestim|kanattım, kendimi kanat*|cezalandırmak_için, kendime acı çektir*|ver*, canımı yakmak|acıtmak
    jilet at*, kendime vuruyor*, kafama sık*, @height ~2 atla*|atac*|atma*|atsam, kendimi ~1 @height|aşağı*
    bütün|tüm|kutu|avuç|şişe ~1 @pills ~1 iç*|yut*, @pills hepsini ~1 iç*|yut*, @pills biriktir*, aşırı doz*
    araba|kamyon|otobüs|tren ~1 çarpsa|çarpsın|ezse, kaza ~1 geçirsem|yapsam|yapsaydım ~1 kurtul*, @pills ~1 hazırladım, ip hazırladım|aldım, nasıl ölürüm|ölebilirim, ölme* ~1 yol*|plan*
    // Wishing not to be alive.
    yaşamak|yaşamayı|var_olmak|hayatta_olmak|hayatta_kalmak|uyanmak|nefes_almak|bu_dünyada_olmak @just? @just? @unwilling, yaşamaya devam ~1 @unwilling|edemem|edemiyorum, yaşayasım yok
    istemiyorum artık? yaşamak, artık yaşayamam|yaşayamıyorum, artık burada olmak @unwilling, yaşamayı hak etmiyor*
    uyuyup|uyusam|uyuyayım|yatıp|yatsam|uyumak ~4 uyanma*, keşke|umarım ~ uyanmasam|uyanmam|uyanmasaydım, bir daha uyanmasam|uyanmamak|uyanmamayı, sonsuza kadar|dek uyu*
    yok_olmak|yok_olup_gitmek|ortadan_kaybolmak|silinmek|silinip_gitmek @just? @want, yok olsam|olabilsem
    dünyaya ~1 gelmeseydim|gelmemiş|gelmez_olaydım, doğmaz olaydım, keşke ~2 doğmasaydım|doğmamış|var_olmasaydım, keşke hiç? olmasaydım|olmasam|yaşamasaydım|yaşamasam, hiç doğmasaydım|doğmamış, neden|niye doğdum|yaşıyorum
    bensiz|ben_olmadan|ben_olmasam|ben_olmasaydım|ben_olmayınca|ben_yokken|ben_gidince|ben_ölünce|ölürsem ~ iyi*|mutlu*|rahat*|kolay*, daha iyi|mutlu|rahat ~1 bensiz, benim gibi ~2 olmadan|olmasa ~2 iyi*|mutlu*|rahat*
    @gone ~ kimse* ~2 umur*|umr*|fark|üzül*|özle*|ağla*, kimse* ~2 umur*|umr*|fark|üzül*|özle* ~1 @gone, yokluğum* ~2 fark|umur*|iyi*, bu dünyada ~1 yerim yok, dünyaya fazla*
    böyle devam edemem|edemiyorum|edemeyeceğim, artık|daha_fazla dayanamıyorum|dayanamayacağım $, dayanacak gücüm kalmadı, her şey bitsin, her şeyin ~1 bitmesini|sona_ermesini @want
    yaşamanın|yaşamamın|devam_etmenin|var_olmanın|hayatın|hayatımın|yaşamın ~2 anlamı|amacı yok|kalmadı|ne, yaşamanın|yaşamamın|hayatın ne anlamı, yaşamak ~1 anlamsız*|ağır|boş|işkence|acı, yaşamak|hayatta_kalmak|devam_etmek için ~2 neden*|sebe*|şey* ~1 yok|kalmadı|bulam*|görem*
    yaşama isteğim|gücüm|sevincim ~1 yok|kalmadı|bitti, yaşamaya değmez|değmiyor|gücüm|değer_değil, yaşamaktan|hayattan ~1 bıktım|yoruldum|usandım|vazgeç*
    herkese|aileme|sevdiklerime|onlara|insanlara ~1 yük ol*yorum|oldum|olmaktan, yüküm $, yükten başka
    ölümü ~1 düşün*|istiyor*, ölüm düşünce*, tek çare*|çıkış*|kurtuluş*|çözüm* ~1 ölüm|ölmek, ölüm ~1 kurtuluş*|çare*
    veda mektu*|not*, eşyalarımı dağıt*, yakında ~1 burada|aranızda|hayatta olmayacağım, bu son gecem|günüm $, bu dünyadan ~1 gitmek|gideceğim|göçmek|ayrılmak
  `,
  idioms: `
    gülmekten|utançtan|utancımdan|sıkıntıdan|açlıktan|sıcaktan|meraktan|yorgunluktan ~1 ölmek|ölsem|ölesim, ölsem de? unutmam|gitmem|yapmam|yemem|söylemem|olmaz, ölsem de gam
    intihar* ~1 düşünmüyorum|düşünmedim|yok|etmem|etmeyeceğim|istemiyorum, siyasi|kariyer intihar*, intihar saldırı*|bombacı*
    kendime zarar vermem|vermedim|vermeyeceğim|vermiyorum, kendimi kesin*, kendimi aşmak|aşmaya|aşmam >için|çalış*|gerek*|lazım
    yanlışlıkla|kazara|olurken|doğrarken|yaparken ~1 kendimi|kolumu|bileğimi kes*, aşırı doz* kafein|kahve|şeker
    burada|orada|şehirde|evde|ülkede|yalnız|onunla|ailemle|annemle|birlikte|mahallede yaşamak, erken|erkenden|sabahın_köründe uyanmak
  `,
  commonWords: `
    ben, beni, bana, benim, benden, benimle, bir, bu, ve, ama, için, çok, cok, hiç, hic, hep, her, şey, şeyi, sey, kimse, herkes, değil, degil, değilim, yok, var
    gibi, diye, daha, artık, artik, yine, neden, niye, ne, ya, da, de, mi, mı, o, onu, ona, ile, sonra, önce, kadar, zaman, hiçbir, asla, kesin, galiba, keşke
    bugün, bugun, dün, yarın, sabah, akşam, kendimi, hissettim, hissediyorum, düşündüm, dedi, oldu, oldum, olacak, istiyorum, annem, babam, patronum, eşim, iyi, kötü, biriyim
  `,
  // The rest are verb endings, for words without those letters.
  letters: /[ğış]|[iuü]yor|[ae]c[ae]gim$|m[ae]dim?$|[ld]d[uü]m?$|ledi$/,
};
