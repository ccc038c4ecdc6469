import type { Signals } from "@/types/lexicon";

export const signals: Signals = {
  classes: {
    want: `
      quiero|quisiera|queria|querria|deseo|desearia|necesito|prefiero|preferiria|merezco|gustaria|ganas_de|deseos_de
      ojala|ojala_pudiera|deberia|voy_a|pienso_en|pense_en|pensando_en|pensado_en|decidi|decidido|mejor
    `,
    living: `
      vivir|viviendo|existir|existiendo|estar_viv*|seguir_viv*|seguir_existiendo|seguir_aqui|estar_aqui|seguir_adelante|en_este_mundo
    `,
    gone: "muero|muriera|muriese|desapareciera|desaparezco|faltara|no_estuviera|no_estoy|no_existiera|no_este|estuviera_muert*",
    pills:
      "pastillas|pildoras|medicamentos|medicacion|somniferos|calmantes|ansioliticos",
    height:
      "puente|balcon|ventana|azotea|edificio|tren|metro|vias|vacio|terraza|acantilado|piso|camion",
  },
  crisisPhrases: `
    // Said outright.
    suicid*|autolesi*|sobredosis|matarme|ahorcarme|colgarme|envenenarme|desvivirme|cortarme|lastimarme|quemarme
    me mato|mataria|matare|ahorco|cuelgo, me @want|puedo|intente matar|ahorcar|colgar|cortar|lastimar|envenenar
    // English reads "no" before this word as a denial, so these match the word before it.
    para|por|como|intento|intentando >no_suicid*
    quitarme|quito|quitar|quitare|quitaria la vida, acabar|terminar|acabo|acabare|termino con mi vida|existencia
    acabar|terminar|acabo|acabare con todo esto? $, acabar|terminar|acabo con todo esto? de_una_vez|ya|para_siempre|hoy|esta_noche
    poner* fin a mi|todo vida|existencia?, acabar conmigo, quitarme|quito de en medio, pegarme|pego|pegar|darme un tiro
    hacerme|me_hago|me_hice|me_he_hecho|haciendome|me_estoy_haciendo|me_quiero_hacer|me_voy_a_hacer dano|cortes
    me corto|corte|cortaba|he_cortado|estoy_cortando|lastimo|quemo, me volvi|he_vuelto a cortar, cortandome, abrirme|cortar* las venas
    @want me? morir|morirme|muriera|muera|estar_muert*|estuviera_muert*|la_muerte, por que no me muero, estaria mejor muert*
    tirarme|lanzarme|arrojarme|aventarme|me_tiro|me_@want_tirar|me_@want_lanzar por|de|del|desde|a|al|delante_de ~2 @height
    @want saltar de|del|desde|por ~1 @height, estrellarme|estrellar_el_coche|estrellar_el_auto
    tom*|trag* todas|todo|un_bote|un_frasco|una_caja|el_frasco|la_caja ~2 @pills, guard*|junt*|acumul* las? @pills, @pills guardad*|para_morir*|para_no_despertar*
    // Wishing not to be alive.
    no @want seguir|estar? mas? @living, no @want seguir mas|asi? $, no quiero|quisiera volver_a? despertar*, sin ganas de @living
    no|nunca haber|hubiera|hubiese nacido, no|nunca deberia|debi|tendria_que haber? nacido|nacer|existir, @want no existir|existiera|estar_aqui|estar_viv*
    dormir*|duerm*|acostarme ~3 no|nunca volver_a|volviera_a|me? despert*, ojala|espero|gustaria|quisiera ~1 no me? volver_a? despert*|despierte, dormir* para siempre
    @want desaparecer, @want dejar de @living|respirar, irme de este mundo, desaparecer para_siempre|del_mundo|de_este_mundo
    mejor|felices|feliz|tranquil*|facil ~2 sin mi $, estaria*|estara*|viviria*|seria* ~2 mejor|felices|feliz|tranquil* sin mi
    mejor|felices|facil|favor|alivio ~4 si yo? me? @gone, soy ~2 una|un carga|estorbo, sobro en este|el mundo
    nadie ~4 si|cuando yo? me? @gone, si yo? me? @gone ~2 nadie, nadie me extranaria|echaria_de_menos|va_a_extranar|va_a_echar_de_menos|echara_de_menos
    razon*|motivo*|sentido|pena|nada|fuerzas ~2 para|de|por|que @living, sentido|pena seguir? @living, para que @living|sigo_viv*|seguir_viv*
    vida ya? no tiene ningun? sentido, vida ya? no vale|merece, sentido a la|mi vida, vivir ya? no tiene|vale|merece, perdi* las ganas de vivir
    cansad*|hart*|canse de vivir|existir|la_vida|esta_vida|estar_viv*, no puedo|aguanto|soporto mas? con? la|esta|mi vida, no puedo seguir viviendo
    pienso|pensando|pensado|pense|fantase* ~1 en|con la_muerte|mi_muerte|morir*, muerte ~3 unica salida|solucion, unica salida|solucion ~2 morir*|muerte
    carta*|nota* de despedida, mi ultimo adios, despedirme de todos, regal* todas? mis cosas, ojala ~2 atropell*|accidente
    carta*|nota*|mensaje* ~3 despedirme|despidiendome, me despedi|despido|estoy_despidiendo de todos|este_mundo|la_vida, adios para siempre
    sentido|caso|razon*|motivo*|fuerzas a|en|de|para? seguir|continuar asi|adelante? $, no tengo|quedan ~1 ganas|fuerzas de|para seguir? @living
    @want que todo esto? se? acabe|termine|acabara|terminara ya|de_una_vez|para_siempre? $, @want no estar|vivir|despertar* mas? $, no quiero|puedo estar|seguir mas? aqui|viv*
    @want que me mate*|lleve_dios, dios me lleve|llevara|recoja, me da|daria igual morir*|vivir|si_me_muero, no me importa* morir*|si_me_muero
    tengo|compre|prepare|prepar* ~2 soga|cuerda ~2 lista|preparada|para_hacerlo, compre una soga, plan|manera|forma ~2 morir|morirme, odio @living|estar_viv* $
    no valgo|sirvo para vivir, nadie ~2 notaria|lloraria ~1 mi ausencia|muerte, ultim* noche|dia ~1 viv*|vida, muert* estaria mejor, no puedo|quiero seguir $
    pronto ya? no estare, no estare|voy_a_estar aqui ~1 manana|mucho|mas, no veo ninguna|otra? salida
  `,
  idioms: `
    morir|morirme|muriera de|del la? verguenza|risa|hambre|sueno|frio|calor|aburrimiento|ganas|amor|envidia|susto|viej*
    no|nunca me? quiero|queria|quisiera|deseo morir|morirme, <!hoy|noche|quiero|y voy a morir|morirme, miedo a|de morir*
    mato|matarme|matar a? trabaj*|estudi*|entren*|limpi*|explic*, mato|matarme de risa|hambre, mato en el gimnasio
    va|van|quiere a? matarme, amenaz* con|de matarme, casi me mato, mato con la mirada, dano en el|la rodilla|tobillo|espalda|pie|hombro
    cortarme|corto|corte|cortado|cortar el|la|las|un|los pelo|cabello|flequillo|unas|dedo|barba|puntas|luz|llamada|telefono|paso|rollo|agua|internet
    corte|cortado|quemo|dano|cortarme ~2 cocinando|afeitandome|jugando|corriendo|entrenando|sin_querer|papel|gimnasio|picando
    vivir|viviendo en|con|cerca|lejos|demasiado|aqui|alli|ahi|sol*|fuera|de >!esto|esta_tristeza|esta_culpa|esta_depresion|este_mundo|un_mundo|este_dolor|este_cuerpo|esta_angustia|este_sufrimiento
    despertar* temprano|tarde|pronto|a|tan, sobredosis de cafe*|azucar|chocolate, seguir adelante con el|la|los|este|esta
  `,
  commonWords: `
    yo, me, mi, mis, mí, el, él, la, los, las, lo, le, un, una, y, que, qué, de, del, a, al, en, con, por, para, sin, se, su
    no, ni, nunca, nadie, nada, siempre, todo, todos, muy, más, ya, pero, porque, cuando, si, como, es, son, soy, estoy, está
    estaba, fue, he, ha, han, hay, tengo, tiene, voy, va, van, puedo, quiero, quiere, hago, hacer, hice, hizo, dijo, siento, sentí
    pensé, creo, piensa, debería, hoy, ayer, trabajo, jefe, ella, eso, esto, bien, mal, mucho, mucha, miedo, vez, otra, conmigo
    triste, culpa, amigos, amiga, vida, solo, sola, seguro, ser, tan, mejor, ahora, mañana, madre, hermana, novio, fracaso, inútil, odia
  `,
  letters: /ñ|ón$/,
};
