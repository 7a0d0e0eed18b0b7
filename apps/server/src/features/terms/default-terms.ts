import type { Language } from '@scooter/core';

/** In force until an administrator publishes the operator's own. A line that starts with `# ` is a heading. */
export const DEFAULT_TERMS: Record<Language, string> = {
  en: `# Who may ride
You must be 18 or older, or the age that your city sets, and hold a valid driving licence that we have approved. Your account is yours alone: never let anyone else ride on it.

# On the road
Wear a helmet, follow the traffic rules and never ride after alcohol or drugs. Check the brakes, lights and tyres before you set off, and report any damage in the app. Insurance is included in every trip. Traffic and parking fines are yours to pay.

# Parking
End your trip inside the service area and outside the no-parking areas, where the city allows parking. Put the helmets back and photograph the parked vehicle.

# What you pay
The prices shown when a trip starts apply to the whole trip, and include VAT. The meter runs from the unlock until your parking photo, as long as the vehicle then stays where it is. Riding time and paused time are each rounded up to a whole minute. A vehicle that does not unlock costs nothing.

A pass applies first, then your credit, then your card. By saving a card you allow us to charge it for later trips and for whatever you buy. While a fare is unpaid you cannot reserve or book. If a charge looks wrong, tell us from its receipt.

# Long rentals
Your licence must cover the model and stay valid until the day of return. Cancelling is free until 24 hours before the start. After that a fee applies, which you see before you confirm.

# Your data
We keep your contact details, licence, trips, routes and payments in order to run the service. Stripe holds your card details. Offers reach you only if you turn notifications on. You can download your data or delete your account from your profile. After a deletion we keep anonymous accounting records, and a one-way code of your licence number so that offers are used only once.

# Changes
When these terms change, we ask you to accept them before your next reservation.`,

  es: `# Quién puede conducir
Debes tener 18 años o más, o la edad que fije tu ciudad, y un permiso de conducir vigente que hayamos aprobado. Tu cuenta es personal: no dejes que nadie más conduzca con ella.

# En marcha
Lleva casco, respeta las normas de tráfico y nunca conduzcas tras consumir alcohol o drogas. Revisa frenos, luces y neumáticos antes de salir, y comunica cualquier daño en la app. El seguro está incluido en todos los viajes. Las multas de tráfico y de aparcamiento corren de tu cuenta.

# Aparcamiento
Termina el viaje dentro del área de servicio y fuera de las zonas prohibidas, donde la ciudad permita aparcar. Guarda los cascos y fotografía el vehículo aparcado.

# Lo que pagas
Los precios que ves al empezar un viaje valen para todo el viaje e incluyen el IVA. El contador corre desde el desbloqueo hasta tu foto de aparcamiento, siempre que el vehículo no se mueva después. El tiempo en marcha y el tiempo en pausa se redondean al alza, por separado, al minuto. Un vehículo que no se desbloquea no cuesta nada.

Primero se aplica el pase, después tu saldo y por último tu tarjeta. Al guardar una tarjeta nos autorizas a cobrar en ella tus próximos viajes y compras. Mientras haya un viaje sin pagar no podrás reservar. Si un cobro te parece incorrecto, avísanos desde su recibo.

# Alquileres largos
Tu permiso debe cubrir el modelo y seguir vigente hasta el día de la devolución. Cancelar es gratis hasta 24 horas antes del inicio. Después se aplica un cargo, que verás antes de confirmar.

# Tus datos
Guardamos tus datos de contacto, permiso, viajes, recorridos y pagos para prestar el servicio. Los datos de tu tarjeta los guarda Stripe. Solo recibes ofertas si activas las notificaciones. Desde tu perfil puedes descargar tus datos o eliminar tu cuenta. Tras la eliminación conservamos registros contables anónimos y un código irreversible del número de tu permiso, para que las ofertas se usen una sola vez.

# Cambios
Cuando estas condiciones cambien, te pediremos que las aceptes antes de tu siguiente reserva.`,

  fr: `# Qui peut conduire
Vous devez avoir au moins 18 ans, ou l’âge fixé par votre ville, et détenir un permis de conduire valide que nous avons approuvé. Votre compte est personnel : ne laissez personne d’autre conduire avec.

# Sur la route
Portez un casque, respectez le code de la route et ne conduisez jamais après avoir consommé de l’alcool ou des stupéfiants. Vérifiez les freins, les feux et les pneus avant de partir, et signalez tout dommage dans l’application. L’assurance est incluse dans chaque trajet. Les amendes de circulation et de stationnement sont à votre charge.

# Stationnement
Terminez votre trajet dans la zone de service et hors des zones interdites, là où la ville autorise le stationnement. Rangez les casques et photographiez le véhicule garé.

# Ce que vous payez
Les prix affichés au début d’un trajet valent pour tout le trajet, TVA comprise. Le compteur tourne du déverrouillage jusqu’à votre photo de stationnement, si le véhicule ne bouge plus ensuite. Le temps de conduite et le temps de pause sont chacun arrondis à la minute supérieure. Un véhicule qui ne se déverrouille pas ne coûte rien.

Le pass s’applique d’abord, puis votre crédit, puis votre carte. En enregistrant une carte, vous nous autorisez à la débiter pour vos prochains trajets et achats. Tant qu’un trajet reste impayé, vous ne pouvez pas réserver. Si un montant vous semble faux, signalez-le depuis son reçu.

# Locations longues
Votre permis doit couvrir le modèle et rester valide jusqu’au jour du retour. L’annulation est gratuite jusqu’à 24 heures avant le début. Ensuite, des frais s’appliquent, affichés avant votre confirmation.

# Vos données
Nous conservons vos coordonnées, votre permis, vos trajets, vos parcours et vos paiements pour assurer le service. Stripe conserve les données de votre carte. Vous ne recevez des offres que si vous activez les notifications. Depuis votre profil, vous pouvez télécharger vos données ou supprimer votre compte. Après la suppression, nous gardons des écritures comptables anonymes et un code irréversible de votre numéro de permis, pour que les offres ne servent qu’une fois.

# Modifications
Lorsque ces conditions changent, nous vous demandons de les accepter avant votre prochaine réservation.`,

  it: `# Chi può guidare
Devi avere almeno 18 anni, o l’età stabilita dalla tua città, e una patente valida che abbiamo approvato. Il tuo account è personale: non lasciare che altri lo usino per guidare.

# Su strada
Indossa il casco, rispetta il codice della strada e non guidare mai dopo aver assunto alcol o droghe. Controlla freni, luci e pneumatici prima di partire e segnala ogni danno nell’app. L’assicurazione è inclusa in ogni corsa. Le multe per guida e sosta sono a tuo carico.

# Parcheggio
Termina la corsa dentro l’area di servizio e fuori dalle zone vietate, dove la città consente la sosta. Riponi i caschi e fotografa il veicolo parcheggiato.

# Quanto paghi
I prezzi mostrati all’inizio di una corsa valgono per tutta la corsa e includono l’IVA. Il contatore va dallo sblocco alla tua foto del parcheggio, purché poi il veicolo resti dov’è. Il tempo di guida e quello di pausa sono arrotondati separatamente al minuto successivo. Un veicolo che non si sblocca non costa nulla.

Si applica prima il pass, poi il tuo credito, infine la carta. Salvando una carta ci autorizzi ad addebitarvi le corse e gli acquisti successivi. Finché una corsa resta da pagare non puoi prenotare. Se un addebito ti sembra sbagliato, segnalacelo dalla ricevuta.

# Noleggi lunghi
La patente deve coprire il modello e restare valida fino al giorno della riconsegna. L’annullamento è gratuito fino a 24 ore prima dell’inizio. Dopo si applica una penale, che vedi prima di confermare.

# I tuoi dati
Conserviamo contatti, patente, corse, percorsi e pagamenti per fornire il servizio. I dati della carta sono custoditi da Stripe. Ricevi offerte solo se attivi le notifiche. Dal profilo puoi scaricare i tuoi dati o eliminare l’account. Dopo l’eliminazione conserviamo registrazioni contabili anonime e un codice irreversibile del numero di patente, perché le offerte si usino una sola volta.

# Modifiche
Quando queste condizioni cambiano, ti chiediamo di accettarle prima della prenotazione successiva.`,
};
