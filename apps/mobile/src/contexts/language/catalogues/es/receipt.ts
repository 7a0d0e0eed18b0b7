import type { receipt as english } from '../en/receipt';

export const receipt: typeof english = {
  title: 'Recibo',
  total: 'Total',
  duration: 'Duración',
  fare: 'Tarifa',
  line: {
    unlock: 'Desbloqueo',
    riding: 'En marcha',
    paused: 'En pausa',
    best_price: 'Mejor precio',
    fault: 'Gratis por avería',
    review: 'Pendiente de revisión',
    reviewed: 'Descontado tras la revisión',
  },
  minutesAtRate: '{{minutes}} min × {{rate}}',
  pass: 'Cubierto por tu pase',
  unbilled: 'No cobrado',
  unbilledWhy: '{{time}} tras pararse el contador',
  fareNote: 'Los minutos se redondean al alza. IVA y seguro incluidos.',
  payment: 'Pago',
  part: {
    credit: 'Saldo usado',
    card: 'Cargo en tarjeta',
    broughtForward: 'Añadido de viajes anteriores',
    pending: 'Pago pendiente',
    debt: 'Sin pagar',
    carried: 'Pasa a un cargo posterior',
    waived: 'Condonado',
    refunded: 'Reembolsado',
  },
  status: {
    pending:
      'Aún no hemos podido contactar con el banco. Seguiremos intentándolo y solo cobraremos una vez.',
    debt: 'No hemos podido cobrar {{amount}}. Págalo antes de tu próximo viaje.',
    carried:
      '{{amount}} es muy poco para cobrarlo con tarjeta y se suma a tu próximo cargo. No bloquea nada.',
  },
  retryPayment: 'Reintentar el pago',
  ending: {
    no_lock:
      'El vehículo no confirmó el bloqueo. El contador se ha detenido y nuestro equipo está avisado: puedes irte.',
    no_resume:
      'El vehículo no volvió a desbloquearse, así que terminamos el viaje en tu primer intento.',
    abandoned: 'El vehículo estuvo parado mucho tiempo, así que terminamos el viaje.',
    paused_too_long: 'La pausa llegó a su límite, así que terminamos el viaje.',
    staff: 'Nuestro equipo terminó este viaje.',
    flat_battery:
      'La batería se agotó, así que paramos el contador y terminamos el viaje. Recogeremos el vehículo.',
    carried_off:
      'Se llevaron el vehículo mientras estaba bloqueado, así que terminamos el viaje. El contador se paró la última vez que lo vimos donde lo dejaste.',
    too_long: 'El viaje había durado demasiado para reanudarlo, así que terminó en esta pausa.',
  },
  dispute: {
    open: 'Estamos revisando este viaje.',
    refunded: 'Revisamos este viaje y rebajamos su precio.',
    upheld: 'Revisamos este viaje y el importe se mantiene.',
  },
  photoQueued: 'Tu foto está guardada y se subirá sola.',
  timeline: 'Cronología',
  event: {
    unlocked: 'Desbloqueado',
    paused: 'En pausa',
    auto_paused: 'Pausa automática',
    resumed: 'Reanudado',
    parked: 'Aparcado',
    photo_taken: 'Foto hecha',
    locked: 'Bloqueado',
    lock_unanswered: 'Bloqueo sin confirmar',
    ended: 'Viaje terminado',
    disputed: 'Revisión solicitada',
    refunded: 'Precio rebajado',
    upheld: 'Importe confirmado',
    outage: 'Empezó nuestro fallo',
    no_connection: 'Conexión perdida',
    fault_reported: 'Avería avisada',
    withdrawn: 'Vehículo retirado del servicio',
    low_range: 'Batería baja',
    left_area: 'Salida del área de servicio',
    fare_held: 'Importe pendiente de revisión',
    fare_reviewed: 'Importe revisado',
    pass_earned: 'Mejor precio alcanzado',
  },
  report: {
    dispute: {
      title: 'Esto no es correcto',
      field: '¿Qué está mal en este recibo?',
      sent: 'Nuestro equipo lo revisará y verás la respuesta en el recibo.',
    },
    thanks: 'Gracias',
    required: 'Cuéntanoslo en pocas palabras.',
    send: 'Enviar',
    back: 'Volver al recibo',
  },
  history: {
    title: 'Mis viajes',
    emptyTitle: 'Aún no hay viajes',
    empty: 'Aquí verás tus viajes y sus recibos.',
    findVehicle: 'Buscar un vehículo',
    notStarted: 'No iniciado',
    disputed: 'En revisión',
    live: 'En curso',
    older: 'Viajes anteriores',
  },
  cap: '{{cap}} como máximo en 24 horas',
  freeTime: {
    outage: 'Fallo nuestro',
    no_connection: 'Sin conexión',
    detail: '{{time}} sin coste',
  },
  waiver: {
    fault: 'Avisaste de una avería, así que este viaje es gratis.',
    review:
      'Nuestro servicio falló durante este viaje. No cobramos nada hasta revisar el importe, y después aún podrás reclamar.',
  },
  passEarned:
    'Alcanzaste el mejor precio y ganaste un pase para el resto del día: viajes gratis hasta el {{time}}.',
};
