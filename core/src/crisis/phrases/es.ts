import type { Phrasebook } from '../phrasebook';

const QUIERO =
  '(quiero|kiero|qiero|quero|quisiera|deseo|desearia|necesito|prefiero|preferiria|me gustaria|ganas de|merezco)';
const PIENSO = `(${QUIERO}|voy a|decidi(do)?|planeo|planeando|intente|intentado|a punto de|(pienso|pensando|pensado|pense)( mucho| seriamente)?( en)?|idea de)`;
const VIDA = '(vida|bida)';
const PARIENTE =
  '(marido|esposo|esposa|mujer|pareja|novio|novia|ex|padre|papa|madre|mama|padres|padrastro|madrastra|hermano|tio|hijo)';
const PASTILLAS = '(pastillas|pildoras|medicamentos|somniferos)';
const MORIR = 'mori(r|rme)';

export const es: Phrasebook = {
  script: /[a-z]/,
  writing: 'words',
  harmless: [
    `(no|nunca|tampoco) (me )?(quiero|quisiera|deseo) ${MORIR}`,
    `no (es que|significa que) (me )?quiera ${MORIR}`,
    '(no|nunca|jamas) (me )?(quiero|pienso|voy a|he pensado en) (matar|suicidar|hacer)(me)?(?!\\spero)',
    'no tengo (ideas|pensamientos) suicidas',
    `${MORIR} de (la )?(risa|verguenza|pena ajena|amor|ternura|aburrimiento|hambre|sueño|calor|frio|viej[oa]|envidia)`,
    `${MORIR} (sin (haber|arrepent*)|con dignidad)`,
    'matar(me)? (a trabajar|trabajando|estudiando|a estudiar|de (risa|hambre)|en el (gimnasio|gym|trabajo)|el (tiempo|gusanillo)|dos pajaros|por (un|una|este|esta) (trabajo|empresa|sueldo))',
    '(va|van|vas|iba) a matarme',
    'me mato (trabajando|estudiando|a|por|en el)',
    'cort(ar|arme|e|o|ando|ado) (el (pelo|cabello|flequillo|dedo)|las (uñas|puntas)|la barba|un dedo|cocinando|afeitandome|picando|sin querer)',
    '(vivir|seguir viviendo|estar aqui) (en (esta|este|esa|ese|una|un|el|la) (ciudad|casa|pais|pueblo|piso|barrio|pasado|oficina)|con (mis?|el|ella|miedo)|para (trabajar|los)|de (mis|las))',
    'me (pega|pego|golpea|golpeo) (fuerte )?(la|el|un|una) (nostalgia|tristeza|noticia|realidad|gripe|resfriado|susto|grito)',
    'suicidio (profesional|politico|social|laboral)',
  ],
  danger: [
    // Wishes
    `${QUIERO} (ya |solo |simplemente |es )?(${MORIR}|estar muert[oa]|dejar de (existir|vivir|respirar)|no (existir|haber nacido|despertar*))`,
    `suicidarme|me (quiero|kiero|voy a|pienso) (suicidar|matar|ahorcar|desvivir)|me suicido|ahorcarme|desvivirme$|autodesvivirme`,
    `${PIENSO} (matarme|colgarme|envenenarme|pegarme un tiro|el suicidio|morirme)|^(matarme|suicidio|me mato)$`,
    `quitarme la ${VIDA}|me (quiero|voy a) quitar la ${VIDA}|me quito la ${VIDA}$`,
    `(acabar|terminar) con mi (propia )?(${VIDA}|existencia)|(poner(le)?|pongo) fin a mi ${VIDA}`,
    `${PIENSO} (acabar|terminar) con todo( de una vez| esta noche| para siempre| ya| hoy)?$`,
    '(ideas|pensamientos|impulsos|ideacion) (suicidas?|de suicidio|de muerte)',
    'no (quiero|kiero|qiero|deseo) (ya )?(vivir( mas| ya)?$|vivir mas|seguir (viviendo|viv[oa]|existiendo|en este mundo)|existir|estar (viv[oa]|(mas )?en este mundo)|despertar( mas| mañana)?$|volver a despertar)',
    '(no tengo|sin|perdi las|no me quedan) (ganas de|razones para|motivos para) (vivir|seguir viviendo)',
    '(cansad|hart)[oa] de (vivir$|estar viv[oa]|existir)',
    'no (vale la pena|merece la pena|(tiene|le veo|le encuentro) sentido( a)?) (vivir$|seguir (viviendo|viv[oa]))',
    'ojala ~ (me muriera|me muera|estuviera muert[oa]|no (hubiera|hubiese) nacido|nunca hubiera nacido|no existiera$|no despert(ara|ar|arme)|me atropell*)',
    '(dormir*|duermo|ojos) y (ya )?(no|nunca) (volver a |mas )?(despert*|abrirlos)',
    `${QUIERO} (desaparecer|dormir(me)?) (para siempre|de este mundo|del mundo)|(irme|me voy) de este mundo`,
    'pido a dios que me (lleve|recoja)|dios llevame',
    // Being a burden
    '(estarian?|estaran?|vivirian?|seria|serian) (mucho )?(mejor|mas felices) (sin mi$|si (yo )?(no (existiera|estuviera)|muriera|me muriera|estuviera muert[oa]))',
    '(estaria|estoy) mejor muert[oa]|valgo mas muert[oa]',
    'nadie ~ si (yo )?(me )?(muero|muriera)',
    // Plans and farewells
    '(escribi|escrito|deje|dejado|escribiendo|tengo) ~ (cartas?|notas?) (de suicidio|suicida|de despedida(?! (a|para) mis (compañeros|colegas)))',
    'cuando lean? esto & no (estare|este)|adios mundo|mi ultim[oa] (dia|noche) (de vida|con vida|en este mundo)',
    `(tirarme|lanzarme|aventarme|arrojarme|me (voy a|quiero) (tirar|aventar|lanzar)|${PIENSO} saltar) (de|del|desde|por|a|al) (un |una |el |la |las )?(puente|balcon|ventana|azotea|edificio|vias|tren|metro|vacio)`,
    `(tome|tomado|trague|tomarme) (todas (las|mis)|demasiadas|un (frasco|monton|puñado) de|(el frasco|la caja) enter[oa] de) ${PASTILLAS}`,
    `(juntando|acumulando|guardando) (las )?${PASTILLAS}|(tome|darme|tomar) una sobredosis`,
    // Self-harm
    'autolesion(arme|andome|o|e|es|ado|ando)',
    '(cortarme|me (corto|corte|he cortado)) (las (venas|muñecas|piernas)|(en )?los (brazos|muslos)|otra vez|de nuevo|para|cuando)',
    '(volvi a|vuelto a|ganas de|dejar de|quiero|necesito) (cortarme|lastimarme|hacerme (daño|cortes)|quemarme)',
    'me (hago|hice) (daño|cortes) (a proposito|para|cuando|en los)|me (estoy|sigo) cortando|me (quiero|voy a) (cortar|hacer daño|lastimar)',
    // Violence
    `${PARIENTE} ~ (me|nos) (pega|pegan|pego|golpea|golpean|golpeo|maltrata|viola|violo|patea|ahorco|ha (pegado|golpeado)|volvio a (pegar|golpear))`,
    `${PARIENTE} ~ abusa de mi|me (pegan|golpean|maltratan) en (mi )?casa`,
    'amenaz(a|o|ado) (con matar(me|nos)|de muerte)',
    `(quiero|ganas de|planeo|miedo de) (matar(l[oa]s?| a (alguien|mi ${PARIENTE}))|(hacerle daño|lastimar|apuñalar) a (alguien|mi bebe))`,
  ],
};
