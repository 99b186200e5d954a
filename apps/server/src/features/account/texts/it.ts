import type { PageTexts } from './types';

export const it: PageTexts = {
  terms: {
    title: 'Termini di utilizzo',
    introduction:
      'Questi termini valgono per l’app Table Tennis Scoring, le sue app per orologio e i suoi schermi dei tavoli. Il servizio è fornito da:',
    sections: [
      {
        heading: 'Il tuo account',
        text: 'Per avere un account devi avere almeno 16 anni. I più giovani possono giocare come ospiti. Tieni per te i codici di accesso.',
      },
      {
        heading: 'Fair play',
        text: 'Registra solo partite giocate davvero. Non sono tollerati molestie, odio, contenuti sessuali, spam, furti d’identità né attività illecite. Puoi bloccare giocatori, segnalare contenuti e contestare un risultato entro 7 giorni. Esaminiamo le segnalazioni e, in caso di violazione, possiamo rimuovere contenuti, annullare risultati e sospendere account. Se non sei d’accordo con una decisione, scrivici.',
      },
      {
        heading: 'I tuoi contenuti',
        text: 'Ciò che scrivi resta tuo. Ci autorizzi a conservarlo e a mostrarlo alle persone a cui è destinato. I club e i luoghi che aggiungi sono visibili a tutti i giocatori.',
      },
      {
        heading: 'Abbonamenti',
        text: 'Il piano gratuito comprende 10 partite per mese di calendario. Plus e Pro non hanno limiti; Pro aggiunge tutto lo storico delle statistiche e il profilo tra gli allenatori. L’App Store o Google Play addebita il prezzo mostrato prima dell’acquisto e rinnova l’abbonamento ogni mese o ogni anno finché non lo disdici lì. Disdici almeno 24 ore prima della fine del periodo. I rimborsi sono gestiti dallo store. Eliminare l’app o l’account non disdice un abbonamento.',
      },
      {
        heading: 'Incontrare altre persone',
        text: 'Non verifichiamo giocatori, allenatori, club o luoghi. Ciò che concordi con loro, compreso il prezzo delle lezioni, riguarda solo voi. Scegli luoghi pubblici per gli incontri e fai attenzione.',
      },
      {
        heading: 'Il servizio',
        text: 'I rating dell’app non sono classifiche ufficiali di una federazione. Ci impegniamo perché il servizio sia disponibile e corretto, ma non possiamo garantirlo in ogni momento. Nulla in questi termini limita i tuoi diritti di consumatore previsti dalla legge.',
      },
      {
        heading: 'Chiudere l’account',
        text: 'Puoi eliminare il tuo account in qualsiasi momento, nelle impostazioni dell’app o su questo sito.',
      },
    ],
  },
  privacy: {
    title: 'Informativa sulla privacy',
    introduction:
      'L’app non contiene pubblicità né tracciamento e non vendiamo i tuoi dati. Il titolare del trattamento è:',
    sections: [
      {
        heading: 'Cosa conserviamo',
        text: 'Per fornire il servizio che hai richiesto conserviamo il tuo indirizzo email, il tuo identificativo Apple o Google se accedi così, nome, livello, regione, lingua e fuso orario, le partite con i punti e i nomi degli ospiti, rating, club, profilo da allenatore, messaggi, luoghi aggiunti, dispositivi abbinati, impostazioni delle notifiche e lo stato dell’abbonamento. Per email ti inviamo solo codici e, se non disattivi le notifiche dei risultati, promemoria per controllare un risultato. Non riceviamo mai i tuoi dati di pagamento. Blocchi e segnalazioni sono conservati per il nostro legittimo interesse a proteggere i giocatori.',
      },
      {
        heading: 'Cosa vedono gli altri',
        text: 'I giocatori che hanno effettuato l’accesso vedono nome, livello, regione, club, rating, bilancio delle partite e profilo da allenatore. Una partita al tavolo di un club compare con i nomi dei giocatori sugli schermi di quel club. I messaggi sono visibili ai membri della chat e, se segnalati, a un moderatore; non sono cifrati end-to-end. Il tuo indirizzo email non viene mai mostrato agli altri giocatori.',
      },
      {
        heading: 'Posizione',
        text: 'Con il tuo permesso, l’app usa la tua posizione approssimativa per cercare vicino a te. Viene conservata solo se scegli di essere visibile ai giocatori vicini, e solo come zona di circa 5 km. Gli altri vedono una distanza indicativa, mai un punto. Disattivando l’opzione revochi il consenso e la zona viene eliminata.',
      },
      {
        heading: 'Fotocamera, Bluetooth e orologio',
        text: 'La fotocamera scansiona solo codici QR e nessuna immagine lascia il telefono. Il Bluetooth serve solo per i pulsanti segnapunti e l’orologio. Con il tuo permesso, un Apple Watch salva le partite come allenamenti nell’app Salute; noi non riceviamo dati sanitari.',
      },
      {
        heading: 'Chi altro riceve dati',
        text: 'I nostri fornitori di hosting e di email trattano dati per nostro conto. Apple e Google gestiscono acquisti, mappe e, se lo scegli, l’accesso secondo le proprie informative. Se consenti le notifiche, conserviamo un token push e il testo di ogni notifica passa da Expo e da Apple o Google. Queste società possono trattare dati negli Stati Uniti.',
      },
      {
        heading: 'Per quanto tempo',
        text: 'Conserviamo i tuoi dati finché non elimini l’account. Una sessione termina dopo 90 giorni di inutilizzo. Contro gli abusi contiamo le richieste per circa un giorno con un codice irreversibile del tuo indirizzo email, del tuo indirizzo IP o della zona cercata. Dopo l’eliminazione, messaggi e partite restano ai giocatori coinvolti con il nome «Utente eliminato»; i luoghi aggiunti e le segnalazioni restano senza legami con te. Se elimini un account sospeso, conserviamo per due anni un codice irreversibile del suo indirizzo email e del suo identificativo Apple o Google, solo per impedire che vengano usati per un nuovo account.',
      },
      {
        heading: 'I tuoi diritti',
        text: 'Nelle impostazioni dell’app puoi correggere il profilo, esportare i dati ed eliminare l’account. Puoi anche chiedere la limitazione del trattamento, opporti e presentare reclamo a un’autorità per la protezione dei dati.',
      },
    ],
  },
  contact: {
    title: 'Contatti',
    introduction: 'Per domande, problemi e idee, scrivici:',
    sections: [
      {
        heading: 'Abbonamenti e rimborsi',
        text: 'Puoi cambiare o disdire un abbonamento, o chiedere un rimborso, nell’App Store o su Google Play. Se il tuo piano non compare nell’app, apri le impostazioni, poi «Abbonamento», e tocca «Ripristina acquisti».',
      },
      {
        heading: 'Sicurezza',
        text: 'Puoi bloccare o segnalare un giocatore dal suo profilo. Se qualcuno è in pericolo, chiama prima i soccorsi.',
      },
    ],
  },
  deletion: {
    title: 'Elimina account',
    consequences:
      'Verranno eliminati per sempre indirizzo email, profilo, posizione, rating, statistiche e posto in classifica. Gli altri giocatori conservano le partite con te e i tuoi messaggi con il nome «Utente eliminato».',
    billingWarning:
      'Eliminare l’account non disdice un abbonamento. L’App Store o Google Play continua ad addebitarlo finché non lo disdici lì.',
    alternatives:
      'Se accedi con Apple o Google, usa l’indirizzo che hai condiviso con l’app. Puoi anche eliminare l’account nelle impostazioni dell’app o scriverci.',
    emailLabel: 'Indirizzo email',
    sendCodeLabel: 'Inviami un codice',
    formatCodePrompt: (email) => `Inserisci il codice inviato a ${email}.`,
    codeLabel: 'Codice',
    confirmLabel: 'Elimina per sempre il mio account',
    newCodeLabel: 'Richiedi un nuovo codice',
    deletedTitle: 'Il tuo account è stato eliminato',
    notFoundTitle: 'Nessun account usa questo indirizzo',
    errors: {
      invalidEmail: 'Inserisci un indirizzo email come nome@example.com.',
      invalidCode: 'Il codice è errato o non è più valido.',
      tooManyAttempts: 'Troppi tentativi. Usa l’ultimo codice ricevuto o riprova più tardi.',
    },
  },
};
