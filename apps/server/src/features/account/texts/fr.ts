import type { PageTexts } from './types';

export const fr: PageTexts = {
  terms: {
    title: 'Conditions d’utilisation',
    introduction:
      'Ces conditions s’appliquent à l’app Table Tennis Scoring, à ses apps pour montre et à ses écrans de table. Le service est fourni par :',
    sections: [
      {
        heading: 'Ton compte',
        text: 'Tu dois avoir au moins 16 ans pour créer un compte. Les plus jeunes peuvent jouer en tant qu’invités. Garde tes codes de connexion pour toi.',
      },
      {
        heading: 'Fair-play',
        text: 'N’enregistre que des matchs réellement joués. Le harcèlement, la haine, les contenus sexuels, le spam, l’usurpation d’identité et tout acte illicite ne sont pas tolérés. Tu peux bloquer des joueurs, signaler un contenu et contester un résultat dans les 7 jours. Nous examinons les signalements et pouvons, en cas d’infraction, retirer des contenus, annuler des résultats et suspendre des comptes. Si tu contestes une décision, écris-nous.',
      },
      {
        heading: 'Tes contenus',
        text: 'Ce que tu écris reste à toi. Tu nous autorises à le conserver et à le montrer aux personnes à qui il est destiné. Les clubs et les lieux que tu ajoutes sont visibles par tous les joueurs.',
      },
      {
        heading: 'Abonnements',
        text: 'La formule gratuite comprend 10 matchs par mois civil. Plus et Pro sont sans limite ; Pro ajoute tout ton historique de statistiques et une fiche d’entraîneur. L’App Store ou Google Play facture le prix affiché avant l’achat et renouvelle l’abonnement chaque mois ou chaque année jusqu’à ce que tu l’y résilies. Résilie au moins 24 heures avant la fin de la période. Les remboursements sont gérés par la boutique. Supprimer l’app ou ton compte ne résilie pas un abonnement.',
      },
      {
        heading: 'Rencontres',
        text: 'Nous ne vérifions ni les joueurs, ni les entraîneurs, ni les clubs, ni les lieux. Ce dont tu conviens avec eux, y compris le prix d’un cours, ne regarde que vous. Donne rendez-vous dans des lieux publics et fais attention à toi.',
      },
      {
        heading: 'Le service',
        text: 'Les cotes de l’app ne sont pas des classements officiels d’une fédération. Nous faisons en sorte que le service soit disponible et exact, sans pouvoir le garantir à tout moment. Rien dans ces conditions ne limite tes droits légaux de consommateur.',
      },
      {
        heading: 'Fermer ton compte',
        text: 'Tu peux supprimer ton compte à tout moment, dans les réglages de l’app ou sur ce site.',
      },
    ],
  },
  privacy: {
    title: 'Politique de confidentialité',
    introduction:
      'L’app ne contient ni publicité ni pistage, et nous ne vendons pas tes données. Le responsable du traitement est :',
    sections: [
      {
        heading: 'Ce que nous conservons',
        text: 'Pour fournir le service que tu as demandé, nous conservons ton adresse e-mail, ton identifiant Apple ou Google si tu te connectes ainsi, tes nom, niveau, région, langue et fuseau horaire, tes matchs avec leurs points et les noms des invités, ta cote, ton club, ton profil d’entraîneur, tes messages, les lieux ajoutés, les appareils associés, tes réglages de notification et l’état de ton abonnement. Nous ne t’envoyons par e-mail que des codes et, sauf si tu désactives les notifications de résultats, des rappels pour vérifier un résultat. Nous ne recevons jamais tes données de paiement. Les blocages et les signalements sont conservés au titre de notre intérêt légitime à protéger les joueurs.',
      },
      {
        heading: 'Ce que voient les autres',
        text: 'Les joueurs connectés voient tes nom, niveau, région, club, cote, bilan et profil d’entraîneur. Un match sur une table de club s’affiche avec le nom des joueurs sur les écrans de ce club. Les messages sont visibles par les membres de la discussion et, en cas de signalement, par la modération ; ils ne sont pas chiffrés de bout en bout. Ton adresse e-mail n’est jamais montrée aux autres joueurs.',
      },
      {
        heading: 'Position',
        text: 'Avec ton autorisation, l’app utilise ta position approximative pour chercher autour de toi. Elle n’est conservée que si tu choisis d’être visible par les joueurs à proximité, et seulement sous la forme d’une zone d’environ 5 km. Les autres voient une distance approximative, jamais un point. Désactiver cette option retire ton consentement et supprime la zone.',
      },
      {
        heading: 'Appareil photo, Bluetooth et montre',
        text: 'L’appareil photo ne sert qu’à scanner des codes QR, et aucune image ne quitte ton téléphone. Le Bluetooth ne sert qu’à tes boutons de score et à ta montre. Avec ton autorisation, une Apple Watch enregistre les matchs comme exercices dans l’app Santé ; nous ne recevons aucune donnée de santé.',
      },
      {
        heading: 'Autres destinataires',
        text: 'Nos prestataires d’hébergement et d’e-mail traitent des données pour notre compte. Apple et Google gèrent les achats, les cartes et, si tu le choisis, la connexion selon leurs propres règles. Si tu autorises les notifications, nous conservons un jeton push, et le texte de chaque notification passe par Expo et par Apple ou Google. Ces sociétés peuvent traiter des données aux États-Unis.',
      },
      {
        heading: 'Durée de conservation',
        text: 'Nous conservons tes données jusqu’à la suppression de ton compte. Une session prend fin après 90 jours sans utilisation. Contre les abus, nous comptons les requêtes pendant environ un jour sous un code irréversible de ton adresse e-mail, de ton adresse IP ou de la zone recherchée. Après la suppression, tes messages et tes matchs restent chez les joueurs concernés sous le nom « Compte supprimé » ; les lieux ajoutés et les signalements restent sans lien avec toi. Si tu supprimes un compte suspendu, nous conservons pendant deux ans un code irréversible de son adresse e-mail et de son identifiant Apple ou Google, uniquement pour empêcher qu’ils servent à un nouveau compte.',
      },
      {
        heading: 'Tes droits',
        text: 'Dans les réglages de l’app, tu peux corriger ton profil, exporter tes données et supprimer ton compte. Tu peux aussi demander la limitation du traitement, t’y opposer et saisir une autorité de protection des données.',
      },
    ],
  },
  contact: {
    title: 'Contact',
    introduction: 'Pour une question, un problème ou une idée, écris-nous :',
    sections: [
      {
        heading: 'Abonnements et remboursements',
        text: 'Tu peux modifier ou résilier un abonnement, ou demander un remboursement, dans l’App Store ou sur Google Play. Si ta formule n’apparaît pas dans l’app, ouvre les réglages, puis « Abonnement », et touche « Restaurer les achats ».',
      },
      {
        heading: 'Sécurité',
        text: 'Tu peux bloquer ou signaler un joueur depuis son profil. Si quelqu’un est en danger, appelle d’abord les secours.',
      },
    ],
  },
  deletion: {
    title: 'Supprimer le compte',
    consequences:
      'Cela supprime définitivement ton adresse e-mail, ton profil, ta position, ta cote, tes statistiques et ta place dans les classements. Les autres joueurs gardent vos matchs et tes messages sous le nom « Compte supprimé ».',
    billingWarning:
      'Supprimer ton compte ne résilie pas un abonnement. L’App Store ou Google Play continue de te facturer jusqu’à ce que tu l’y résilies.',
    alternatives:
      'Si tu utilises la connexion Apple ou Google, indique l’adresse que tu as partagée avec l’app. Tu peux aussi supprimer ton compte dans les réglages de l’app ou nous écrire.',
    emailLabel: 'Adresse e-mail',
    sendCodeLabel: 'Recevoir un code',
    formatCodePrompt: (email) => `Saisis le code envoyé à ${email}.`,
    codeLabel: 'Code',
    confirmLabel: 'Supprimer définitivement mon compte',
    newCodeLabel: 'Demander un nouveau code',
    deletedTitle: 'Ton compte a été supprimé',
    notFoundTitle: 'Aucun compte n’utilise cette adresse',
    errors: {
      invalidEmail: 'Saisis une adresse e-mail comme nom@example.com.',
      invalidCode: 'Ce code est incorrect ou n’est plus valable.',
      tooManyAttempts: 'Trop de tentatives. Utilise le dernier code reçu ou réessaie plus tard.',
    },
  },
};
