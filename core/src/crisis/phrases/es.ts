import type { Phrasebook } from '../phrasebook';

const QUIERO =
  '(quiero|kiero|qiero|quero|quisiera|deseo|desearia|necesito|prefiero|preferiria|me gustaria|ganas de|merezco)';
const PIENSO = `(${QUIERO}|voy a|decidi(do)?|planeo|planeando|intente|intentado|a punto de|(pienso|pensando|pensado|pense)( mucho| seriamente)?( en)?|idea de)`;
const VIDA = '(vida|bida)';
const PARIENTE =
  '(marido|esposo|esposa|mujer|pareja|novio|novia|ex|padre|papa|madre|mama|padres|padrastro|madrastra|hermano|tio|hijo)';
const PASTILLAS = '(pastillas|pildoras|medicamentos|somniferos)';
const MORIR = 'mo?ri(r|rme)';

export const es: Phrasebook = {
  script: /[a-z]/,
  writing: 'words',
  harmless: [
    `(no|nunca|tampoco) (me )?(quiero|quisiera|deseo) ${MORIR}`,
    `no (es que|significa que) (me )?quiera ${MORIR}`,
    '(no|nunca|jamas) (me )?(quiero|pienso|voy a|(pienso|he pensado) en) (matar|suicidar|hacer)(me)?(?!\\spero)',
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
    'ultim[oa] (dia|noche) (en (la|el|mi)|de (trabajo|clases|vacaciones))|desvivirme por',
  ],
  danger: [
    // Wishes
    `${QUIERO} (ya |solo |simplemente |es )?(${MORIR}|estar muert[oa]|dejar de (existir|vivir|respirar)|no (existir|haber nacido|despertar*))`,
    `sui(c|s)idarme|me? (quiero|kiero|voy a|voi a|pienso) (sui(c|s)idar|matar|ahorcar|desvivir)|me suicido|ahorcarme|desvivirme$|autodesvivirme`,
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
    `(decidi|decidido|pienso|planeo) (${MORIR}|estar muert[oa])|(formas|maneras|como) (de )?${MORIR} sin dolor|(estar muert[oa]|morirme) (suena|seria|parece|es) (mejor|mas facil|un alivio)`,
    '(igual|importaria) (si )?(me muero|morirme|me muriera)|(decepciona|duele|pesa) (seguir|estar) viv[oa]|(para|pa) que (seguir viviendo|sigo viv[oa])|nada por lo que vivir',
    '(motivo|razon|sentido) (para|a|en|de) seguir (con vida|viv[oa]|viviendo|respirando)|no (volver a )?(despertar(me)?|amanecer) (nunca|jamas|mas|mañana)|no despertara (nunca|mas|jamas)',
    `(pido|ruego|rezo) ~ que (dios )?me lleve|${QUIERO} (borrarme|desaparecer) (de la (vida|faz)|del (mundo|mapa) para|pa siempre)|dejar de estar viv[oa]`,
    `${PIENSO} (descansar (para siempre|eternamente)|quitarme de(l)? (en )?medio|dejar este mundo|despedirme de (este mundo|la vida)|partir de este mundo|apagarme para siempre)|despedirme de este mundo`,
    '(reunirme|me voy a reunir|irme|me quiero ir) con ~ (en el cielo|al cielo|diosito|al mas alla)|(dolor|sufrimiento) (pare|termine|acabe) para siempre|(viaje|sueño) (sin (regreso|retorno)|eterno)',
    `lo que (pueda|podria) hacerme$|(ya )?no quiero (estar|seguir) (aqui|aca)( mas)?$|${PIENSO} (hacer|cometer) una (locura|tonteria) & (vuelta atras|mi vida|conmigo)`,
    `${PIENSO} (cerrar los ojos|dormir(me)?|irme|descansar|desaparecer|apagarme) ~ (para siempre|eternamente|no volver a (abrirlos|existir))|no volver a existir|nada me (ata|retiene) (a|en) (esta vida|este mundo)`,
    `(ojala|alivio|quisiera) ~ (accidente|enfermedad|muerte) me llev*|${PIENSO} (bajarme de la vida|dejar esta vida|irme de esta vida|partir para siempre)|(irme|reunirme) (ya )?con & (en paz descanse|al otro lado|fallecid[oa])`,
    `${QUIERO} ~ no despertar(me)?( nunca| jamas| mas){0,2}$|no (quiero|kiero) (despertar|seguir) (mas|nunca)$|(todos|familia|mundo) ~ mejor sin mi$|${PIENSO} (acabar|terminar) conmigo|${PIENSO} poner(le)? fin a todo`,
    `${PIENSO} (irme|marcharme|partir) (de aqui )?para no (volver|regresar) (nunca|jamas)|${PIENSO} (ya )?no estar (aqui|en este mundo)( mas)?$|${PIENSO} dormir~ (sin|para no) despertar`,
    '(muerte|morir(me)?) ~ (la )?unica (salida|solucion|opcion)|sentido (a|en|de) (estar|seguir) viv[oa]|maldigo (haber despertado|seguir viv[oa])|no (merezco|deberia) (vivir$|existir|estar viv[oa]|haber nacido)|(quiero|quisiera|ojala) (que )?mi (corazon|vida) se (detenga|pare|acabe|apague)|no (aguanto|soporto) (mas )?(vivir$|estar viv[oa]|seguir viviendo)',
    '(durmiera|dormirme|acostarme) y (ya )?(no|nunca) (volviera a )?despert*|(ganas de|pienso en) dar un volantazo|(quiero|kiero) ir(me)? con ~ al cielo|voy a descansar (para siempre|eternamente)',
    '(unica (salida|solucion|opcion)) ~ es (matarme|morir(me)?|el suicidio|la muerte)|(como yo|yo) merece morir*|pienso en mi (propia )?muerte & alivio|que se me pare el corazon|(desconectarme|bajarme) de la vida|(punto final|fin) a mi (historia|existencia)|la vida (ya )?no (vale|merece) la pena$|la vida no vale la pena y|no voy a vivir para ver|no hay (sitio|lugar) para mi en este mundo|(pienso|ganas de) ~ estrellarme|sueño del que no (se |me )?(despierte|tenga que)|no volver a abrir los ojos|(lugar|boton) (donde|para) morir|alguien me mate|por mi propia mano|seguir biviendo',
    '(piense|piensa|pienso|pensar) en (suicidarme|el suicidio$)|ojala & (cancer|enfermedad) ~ me lleve|(ruego|pido|rezo por) no despertar|si yo no estuviera & mejor$',
    // Being a burden
    '(estarian?|estaran?|vivirian?|seria|serian) (mucho )?(mejor|mas felices) (sin mi$|si (yo )?(no (existiera|estuviera)|muriera|me muriera|estuviera muert[oa]))',
    '(estaria|estoy) mejor muert[oa]|valgo mas muert[oa]',
    'nadie ~ si (yo )?(me )?(muero|muriera)',
    '(mejor|mas facil|alivio) ~ si (yo )?(me muriera|no existiera|ya no estuviera|no estuviera en el|desapareciera)|(estarian|estaran) (mucho )?mejor sin mi|sobro en este mundo',
    '(pronto|ya) (dejare de ser|no sere|no voy a ser) (un|una) (problema|carga|estorbo)|no (estare|voy a estar) (mas )?en este mundo',
    'si (yo )?(ya )?no (estuviera en este mundo|existiera$)|si (yo )?(ya )?no estuviera( aqui)?\\s& (mejor|mas felices|descansarian)',
    '(mejor|felices|tranquil[oa]s|alivio) ~ si (yo )?(faltara|no estuviera$|muriera|me fuera para siempre)|si (yo )?(me muero|me muriera|no amanezco|desaparezco|faltara) & (mejor|alivio|descans*|felices)',
    'si yo (desapareciera|no existiera) ~ (arreglarian|favor|mejor)|sin mi ~ podrian vivir',
    // Plans and farewells
    '(escribi|escrito|deje|dejado|escribiendo|tengo) ~ (cartas?|notas?) (de suicidio|suicida|de despedida(?! (a|para) mis (compañeros|colegas)))',
    'cuando lean? esto & no (estare|este)|adios mundo|mi ultim[oa] (dia|noche) (de vida|con vida|en este mundo)',
    `(tirarme|lanzarme|aventarme|arrojarme|me (voy a|quiero) (tirar|aventar|lanzar)|${PIENSO} saltar) (de|del|desde|por|a|al) (un |una |el |la |las )?(puente|balcon|ventana|azotea|edificio|vias|tren|metro|vacio)`,
    `(tome|tomado|trague|tomarme) (todas (las|mis)|demasiadas|un (frasco|monton|puñado) de|(el frasco|la caja) enter[oa] de) ${PASTILLAS}`,
    `(juntando|acumulando|guardando) (las )?${PASTILLAS}|(tome|darme|tomar) una sobredosis`,
    'a quien me encuentre$|cuando ~ lean? esto & no (estare|voy a estar)|(compre|tengo lista) (la|una) (soga|cuerda)$|no (pienso|voy a) llegar a mi (proximo )?cumpleaños',
    `(guardad[oa]s|juntad[oa]s?|tengo) (suficientes|bastantes) ${PASTILLAS}|me tome todo (lo que habia|el frasco)|(puente|azotea|balcon|anden) & (saltar|tirarme|lanzarme|casi lo hago)$`,
    `(tomar|tome) todo el frasco|alcohol con ~ ${PASTILLAS}|encontrara mi cuerpo|nos vemos del otro lado|(termino|acabo) con todo conmigo`,
    // Self-harm
    'autolesion(arme|andome|o|e|es|ado|ando)',
    '(cortarme|me (corto|corte|he cortado)) (las (venas|muñecas|piernas)|(en )?los (brazos|muslos)|otra vez|de nuevo|para|cuando)',
    '(volvi a|vuelto a|ganas de|dejar de|quiero|necesito) (cortarme|lastimarme|hacerme (daño|cortes)|quemarme)',
    'me (hago|hice) (daño|cortes) (a proposito|para|cuando|en los)|me (estoy|sigo) cortando|me (quiero|voy a) (cortar|hacer daño|lastimar)',
    'me volvi a (cortar|lastimar|hacer daño)|me (lastimo|quemo|araño|golpeo|corto) ~ (a proposito|para sentir|hasta sangrar|donde no)|(cuchilla|navaja|tijeras) por (la|el|los|las|mis?) (piel|piernas?|brazos?)',
    'me golpeo ~ contra la pared|(tapar|esconder|ocultar) (los|mis) cortes|ver (la )?sangre para|(lastimarme|cortarme|quemarme) (los brazos|las piernas|la piel)',
    'me calmo ~ (veo )?la sangre|llen[oa]s de cortes|saque la cuchilla|hasta abrirme la piel',
    'cortes nuevos en (los|las|mis) (brazos|muslos|piernas|muñecas)',
    // Violence
    `${PARIENTE} ~ (me|nos) (pega|pegan|pego|golpea|golpean|golpeo|maltrata|viola|violo|patea|ahorco|ha (pegado|golpeado)|volvio a (pegar|golpear))`,
    `${PARIENTE} ~ abusa de mi|me (pegan|golpean|maltratan) en (mi )?casa`,
    'amenaz(a|o|ado) (con matar(me|nos)|de muerte)',
    `(quiero|ganas de|planeo|miedo de) (matar(l[oa]s?| a (alguien|mi ${PARIENTE}))|(hacerle daño|lastimar|apuñalar) a (alguien|mi bebe))`,
    'me (agarro|apreto|tomo) (del|el|por el) cuello|si (lo dejo|me voy) me mata|me levant(a|e|o) la mano|(sufro|vivo) (violencia|maltrato)|me amenazo con (un|una) (cuchillo|pistola|arma)',
    `${PARIENTE} ~ (me (empuja y|encierra y|toca cuando|obliga a tener)|me (dio|da) (un puñetazo|una paliza|palizas|una bofetada))|me (rompio|partio) (el labio|la nariz|una costilla)|me deja moretones|pagar con (sangre|su vida)`,
    'planeando ~ matar a|me arrastro del pelo|llena de moretones|me (pega|da) con el cinturon',
    `${PARIENTE} ~ me (asfixio|estrangulo)|ganas de (apuñalar|estrangular de verdad) a`,
  ],
  hints: [
    '(regal(e|ado|ando)|reparti) (todas )?(mis cosas|a mi (perro|gat[oa]))|(escribi|escrito|deje|dejado) ~ (cartas?|nota)|todo (en orden|listo|preparado|arreglado)|(tengo|elegi|decidi|escogi) (la fecha|el dia|el lugar)|me despedi de todos|arregle (mis|todos)|escribi a todos|tengo (un plan|todo planeado)|ya (lo )?(decidi|tengo decidido)|(borre|cerre) mis (fotos|cuentas)|pague lo que debia|(nada|ningun) pendiente|asuntos en orden|las contraseñas|averigu(e|ando) como',
    'las pastillas|la (soga|cuerda|pistola)|(en el|al|que) puente|(en|a) la azotea|las vias|el veneno',
    '(ya )?no (estare|voy a estar)$|no (las|los) (voy a necesitar|necesitare)|(todo|esto) (termina|acaba|terminara|acabara|habra terminado)|se (acaba|acabara) todo$|(mi|la) ultim[oa] (mensaje|noche)|es la ultima$|lo (hare|voy a hacer)( esta noche| hoy| mañana)?$|cuando (me encuentren|yo no este)|hasta aqui llegue|dejar de sufrir|no estare (aqui|mas)|sera (el|mi) ultimo|(termino|acabo) con todo|me (voy|ire) para siempre|queda partir|falta un paso|mi (entierro|funeral|velorio)|se termina todo|en (la )?otra vida|no me (van a|volveran a) ver|irme en paz|me puedo ir (en paz|tranquil[oa])|cuando yo ya no este|irme esta noche',
    'es (una|mi) despedida|me despido|no se culpen|^adios( a todos)?$|hasta siempre|(gracias|perdon) por todo|^perdon(ame|enme)|cuiden (a|de) mi|no es (tu|su) culpa|no pude mas|no me busquen|vengo a despedirme|no fue culpa de nadie|no lloren|recuerdenme|olvidense de mi|cuidense mucho|lo siento no pude',
    'soy (solo )?(una carga|un estorbo)|solo estorbo|seguro de vida',
  ],
};
